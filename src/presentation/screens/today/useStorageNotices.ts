import type { Services } from '../../../domain/services/Services';
import type { NoticeItem } from '../../components/Notice';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasStorageIssue } from '../../hooks/useHasStorageIssue';

const ISSUES_BY_IMPORTANCE = ['WRITE_FAILED', 'READ_FAILED', 'CORRUPT'] as const;

function resolveStorageIssues({ repository }: Services): Promise<void> {
  return repository.resolveIssues();
}

export function useStorageNotices(): NoticeItem[] {
  const { t } = useFormatters();
  const resolveIssues = useDomainAction(resolveStorageIssues);
  const hasIssue = {
    WRITE_FAILED: useHasStorageIssue('WRITE_FAILED'),
    READ_FAILED: useHasStorageIssue('READ_FAILED'),
    CORRUPT: useHasStorageIssue('CORRUPT'),
  };
  return ISSUES_BY_IMPORTANCE.filter((issue) => hasIssue[issue]).map((issue) => ({
    id: issue,
    icon: 'triangle-exclamation',
    tone: 'danger',
    message: t(`common.storageIssues.${issue}`),
    action: {
      label: t(issue === 'CORRUPT' ? 'common.actions.ok' : 'common.actions.retry'),
      onPress: resolveIssues,
    },
  }));
}
