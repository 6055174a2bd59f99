import { mapAmountFields, zakatEstimateSchema } from '../zakatSchema';

const ESTIMATE = {
  ...mapAmountFields(() => '9999999999999.999'),
  id: '00000000-0000-4000-8000-000000000001',
  createdAt: '2027-01-11T13:13:00.000Z',
  currency: 'KWD',
  result: '1000000000000.000',
};

it('accepts the largest amounts unchanged', () => {
  expect(zakatEstimateSchema.parse(ESTIMATE)).toEqual(ESTIMATE);
});

it.each([
  { cash: '-1' },
  { cash: '1,000' },
  { currency: 'dinar' },
  { createdAt: '1900-01-01T00:00:00.000Z' },
  { createdAt: '2100-01-01T00:00:00.000Z' },
])('rejects an estimate with %j', (changes) => {
  expect(zakatEstimateSchema.safeParse({ ...ESTIMATE, ...changes }).success).toBe(false);
});
