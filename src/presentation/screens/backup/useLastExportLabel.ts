import { backupStateDocument } from '../../../data/collections/backup';
import { useDocument } from '../../hooks/useDocument';
import { useFormatters } from '../../hooks/useFormatters';

export function useLastExportLabel(): string {
  const { t, formatDate } = useFormatters();
  const { lastExportDate } = useDocument(backupStateDocument);
  return lastExportDate
    ? t('backup.lastExport', { date: formatDate(lastExportDate, 'long') })
    : t('backup.neverExported');
}
