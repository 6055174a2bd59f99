import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { isRtlLanguage } from '../core/i18n/languages';
import { recurringTaskCollection, taskCollection } from '../data/collections/planner';
import { settingsDocument } from '../data/collections/settings';
import { rescheduleReminders } from '../domain/reminders/rescheduleReminders';
import { SCHEDULE_INPUT_COLLECTIONS } from '../domain/reminders/scheduleInputs';
import { updateWidgets } from '../domain/widgets/updateWidgets';
import { useShowSnackbar } from './components/Snackbar';
import { useDebouncedSync, type SyncTask } from './hooks/useDebouncedSync';
import { useFormatters } from './hooks/useFormatters';
import { useHasStorageIssue } from './hooks/useHasStorageIssue';
import { useServices } from './hooks/useServices';

const REMINDER_SYNC: SyncTask = {
  run: rescheduleReminders,
  collections: SCHEDULE_INPUT_COLLECTIONS,
  delayMs: 400,
};

const WIDGET_SYNC: SyncTask = {
  // The wrapper defers evaluating the widget modules until after the first paint.
  run: (services) => updateWidgets(services),
  collections: [settingsDocument, taskCollection, recurringTaskCollection],
  // Widgets are out of sight while the app is open, so this can wait for a pause in the input.
  delayMs: 2000,
};

/** Today's notice area has the lasting notice. This one reaches the user on any screen. */
function useStorageFailureSnackbar(issue: 'READ_FAILED' | 'WRITE_FAILED'): void {
  const showSnackbar = useShowSnackbar();
  const message = useFormatters().t(`common.storageIssues.${issue}`);
  const hasIssue = useHasStorageIssue(issue);
  const navigation = use(NavigationContainerRefContext);
  useEffect(() => {
    // A write can fail while Today is scrolled past its notice, but Today reads when it opens.
    const isNoticeVisible =
      issue === 'READ_FAILED' && navigation?.getCurrentRoute()?.name === 'Today';
    if (hasIssue && !isNoticeVisible) showSnackbar({ message });
  }, [hasIssue, issue, message, navigation, showSnackbar]);
}

function useLayoutDirectionSync(): void {
  const { layoutDirection, repository } = useServices();
  const isRtl = isRtlLanguage(useFormatters().language);
  const hasFailedWrite = useHasStorageIssue('WRITE_FAILED');
  useEffect(() => {
    // Changing the direction restarts the app, so it waits until every change is stored.
    if (hasFailedWrite || layoutDirection.isRtl() === isRtl) return;
    repository.flush().then(
      () => layoutDirection.setRtl(isRtl),
      () => undefined,
    );
  }, [hasFailedWrite, isRtl, layoutDirection, repository]);
}

/** Work that continues for as long as the app is open. */
export function AppEffects(): null {
  useStorageFailureSnackbar('READ_FAILED');
  useStorageFailureSnackbar('WRITE_FAILED');
  useLayoutDirectionSync();
  useDebouncedSync(REMINDER_SYNC);
  useDebouncedSync(WIDGET_SYNC);
  return null;
}
