import { bookmarkSchema } from '../bookmarkSchema';

const BOOKMARK = {
  id: '00000000-0000-4000-8000-000000000001',
  surah: 2,
  ayah: 286,
  createdAt: '2027-01-10T12:00:00.000Z',
};

it('accepts the last ayah of a surah', () => {
  expect(bookmarkSchema.parse(BOOKMARK)).toEqual(BOOKMARK);
});

it.each([{ ayah: 287 }, { ayah: 0 }, { surah: 115, ayah: 1 }])('rejects %j', (fields) => {
  expect(bookmarkSchema.safeParse({ ...BOOKMARK, ...fields }).success).toBe(false);
});
