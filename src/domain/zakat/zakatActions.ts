import { calculateZakat } from '../../core/zakat/calculateZakat';
import type { ZakatFormValues } from '../../core/zakat/zakatFormSchema';
import type { ZakatEstimate, ZakatInput } from '../../core/zakat/zakatSchema';
import { zakatDraftDocument, zakatEstimateCollection } from '../../data/collections/zakat';
import { deleteRecord, saveRecord, updateDocument } from '../../data/storage/records';
import type { Services } from '../services/Services';
import { getTimestamp } from '../time/getTimestamp';

export function saveZakatDraft({ repository }: Services, values: ZakatFormValues): Promise<void> {
  return updateDocument(repository, zakatDraftDocument, values);
}

export function addZakatEstimate(
  { repository, idGenerator, clock }: Services,
  input: ZakatInput,
): Promise<void> {
  return saveRecord(repository, zakatEstimateCollection, {
    ...input,
    id: idGenerator.createId(),
    createdAt: getTimestamp(clock),
    result: calculateZakat(input).result,
  });
}

export function deleteZakatEstimate(
  { repository }: Services,
  estimate: ZakatEstimate,
): Promise<void> {
  return deleteRecord(repository, zakatEstimateCollection, estimate);
}

export function restoreZakatEstimate(
  { repository }: Services,
  estimate: ZakatEstimate,
): Promise<void> {
  return saveRecord(repository, zakatEstimateCollection, estimate);
}
