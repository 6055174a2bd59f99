import { labelFormSchema, targetFormSchema, tasbihSessionSchema } from '../tasbihSchema';

test.each([
  ['1', 1],
  [' 9999 ', 9999],
  ['١٠٠', 100],
])('accepts the target "%s"', (text, target) => {
  expect(targetFormSchema.parse({ target: text })).toEqual({ target });
});

test.each(['', '0', '10000', '-5', '3.5', 'ten', '9'.repeat(400)])(
  'rejects target %#',
  (target) => {
    const { error } = targetFormSchema.safeParse({ target });
    expect(error?.issues[0]?.message).toBe('tasbih.target.invalid');
  },
);

test.each([
  ['   ', 'tasbih.label.required'],
  ['a'.repeat(81), 'tasbih.label.tooLong'],
])('rejects label %#', (label, expectedMessage) => {
  expect(labelFormSchema.safeParse({ label }).error?.issues[0]?.message).toBe(expectedMessage);
});

test.each([
  ['subhanAllah', '', true],
  [null, 'Ya Latif', true],
  [null, '', false],
  ['subhanAllah', 'Ya Latif', false],
])('a session with presetId %s and label "%s" is valid: %s', (presetId, label, isValid) => {
  const session = {
    id: '00000000-0000-4000-8000-000000000001',
    count: 0,
    target: 33,
    updatedAt: '2027-01-11T07:00:00.000Z',
  };
  expect(tasbihSessionSchema.safeParse({ ...session, presetId, label }).success).toBe(isValid);
});
