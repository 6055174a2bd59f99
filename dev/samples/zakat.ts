import { addDays } from '../../src/core/time/isoDate';
import { calculateZakat } from '../../src/core/zakat/calculateZakat';
import { zakatDraftDocument, zakatEstimateCollection } from '../../src/data/collections/zakat';
import type { SampleContext } from './SampleContext';

const LUNAR_YEAR_DAYS = 354;
const SAMPLE_INPUT = {
  cash: '8450.75',
  gold: '2100',
  silver: '0',
  investments: '4300',
  receivables: '250',
  debts: '1180.4',
  nisab: '6715',
  currency: 'GBP',
};

export function addZakatSamples(context: SampleContext): void {
  const { dates, today, createId, addRecords, setDocument } = context;
  const estimateCount = Math.max(2, Math.floor(dates.length / LUNAR_YEAR_DAYS));
  setDocument(zakatDraftDocument, { ...SAMPLE_INPUT, silver: '', debts: '1,180.40' });
  addRecords(
    zakatEstimateCollection,
    Array.from({ length: estimateCount }, (_, index) => {
      const input = { ...SAMPLE_INPUT, cash: String(Math.floor(1900 / (index + 1))) };
      const createdAt = `${addDays(today, -LUNAR_YEAR_DAYS * (index + 1))}T12:00:00.000Z`;
      return { ...input, id: createId(), createdAt, result: calculateZakat(input).result };
    }),
  );
}
