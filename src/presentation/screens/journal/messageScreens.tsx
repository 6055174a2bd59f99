import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFormatters } from '../../hooks/useFormatters';
import type { JournalLock } from './useJournalLock';

/** A screen with one centred message in place of the journal's content. */
export function JournalMessageScreen({ children }: { children: ReactNode }): ReactElement {
  const { t } = useFormatters();
  return (
    <Screen header={<ScreenHeader title={t('journal.title')} />}>
      <View className="grow justify-center pb-16">{children}</View>
    </Screen>
  );
}

export function JournalLockScreen({ lock }: { lock: JournalLock }): ReactElement {
  const { t } = useFormatters();
  return (
    <JournalMessageScreen>
      <EmptyState
        icon="lock"
        title={t('journal.lock.lockedTitle')}
        message={t(`journal.lock.${lock.status === 'FAILED' ? 'failed' : 'lockedMessage'}`)}
        action={{
          label: t('journal.lock.unlock'),
          isBusy: lock.status === 'AUTHENTICATING',
          onPress: lock.unlock,
        }}
      />
    </JournalMessageScreen>
  );
}
