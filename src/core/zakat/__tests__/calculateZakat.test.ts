import { calculateZakat } from '../calculateZakat';
import { searchCurrencies } from '../currencies';
import { createNisabFormSchema, createZakatFormSchema } from '../zakatFormSchema';
import { mapAmountFields, type ZakatInput } from '../zakatSchema';

function createInput(changes: Partial<ZakatInput>): ZakatInput {
  return { ...mapAmountFields(() => '0'), nisab: '1', currency: 'USD', ...changes };
}

describe('calculateZakat', () => {
  it('adds the five assets and subtracts the debts', () => {
    const assets = {
      cash: '1',
      gold: '20',
      silver: '300',
      investments: '4000',
      receivables: '50000',
    };
    expect(calculateZakat(createInput({ ...assets, debts: '321' }))).toEqual({
      assets: '54321.00',
      net: '54000.00',
      isDue: true,
      result: '1350.00',
    });
  });

  it('is due when net equals nisab, although 0.7 + 0.1 < 0.8 in doubles', () => {
    expect(calculateZakat(createInput({ cash: '0.7', gold: '0.1', nisab: '0.8' })).isDue).toBe(
      true,
    );
  });

  it('returns 0 one minor unit below a nisab of 10^13', () => {
    const input = createInput({
      cash: '9999999999999.999',
      nisab: '10000000000000',
      currency: 'KWD',
    });
    expect(calculateZakat(input)).toMatchObject({ isDue: false, result: '0.000' });
  });

  it('returns a negative net and 0 when debts exceed assets', () => {
    expect(calculateZakat(createInput({ debts: '0.05' }))).toMatchObject({
      net: '-0.05',
      result: '0.00',
    });
  });

  it.each([
    ['USD', '100.2', '2.51'],
    ['USD', '100.19', '2.50'],
    ['JPY', '1020', '26'],
    ['IQD', '100.02', '2.501'],
    ['KWD', '9999999999999.979', '249999999999.999'],
  ])('rounds half up: %s %s gives %s', (currency, cash, expected) => {
    expect(calculateZakat(createInput({ currency, cash })).result).toBe(expected);
  });
});

describe('createZakatFormSchema', () => {
  it.each([
    [{ nisab: '' }, 'nisab', 'NISAB_REQUIRED'],
    [{ nisab: '0.00' }, 'nisab', 'NISAB_REQUIRED'],
    [{ debts: '-1' }, 'debts', 'NEGATIVE'],
    [{ cash: '1.005' }, 'cash', 'TOO_PRECISE'],
    [{ cash: '1.5', currency: 'JPY' }, 'cash', 'TOO_PRECISE'],
  ])('rejects %j', (changes, field, errorCode) => {
    expect(createZakatFormSchema('.').safeParse(createInput(changes)).error?.issues).toMatchObject([
      { path: [field], message: `zakat.errors.${errorCode}` },
    ]);
  });
});

describe('createNisabFormSchema', () => {
  const schema = createNisabFormSchema('USD', '.');

  it.each([
    ['85', '80', '6800.00'],
    ['87.48', '80.10', '7007.15'],
    ['595', '0.8234', '489.92'],
    ['612.36', '1', '612.36'],
  ])('computes %s g at %s as %s', (grams, pricePerGram, nisab) => {
    expect(schema.parse({ grams, pricePerGram })).toEqual({ nisab });
  });

  it.each([
    ['', 'PRICE_REQUIRED'],
    ['1000000000000', 'TOO_LARGE'],
  ])('rejects the price "%s" with %s', (pricePerGram, errorCode) => {
    expect(schema.safeParse({ grams: '85', pricePerGram }).error?.issues).toMatchObject([
      { message: `zakat.errors.${errorCode}` },
    ]);
  });
});

it.each([
  ['kuwait', 'KWD'],
  ['ريال سعودي', 'SAR'],
  ['mad', 'MAD'],
])('searchCurrencies ranks the match for "%s" first', (query, expected) => {
  expect(searchCurrencies(query)[0]).toBe(expected);
});
