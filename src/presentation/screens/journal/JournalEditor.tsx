import { zodResolver } from '@hookform/resolvers/zod';
import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import {
  journalFormSchema,
  type JournalEntry,
  type JournalFormValues,
} from '../../../core/journal/journalEntrySchema';
import { DiscardDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { DateButton } from './DateButton';
import { EntryTextField } from './EntryTextField';
import { IntentionNote } from './IntentionNote';
import { JournalLockScreen } from './messageScreens';
import { PromptField } from './PromptField';
import { useEntryAutosave } from './useEntryAutosave';
import type { JournalLock } from './useJournalLock';

interface JournalEditorProps {
  initialEntry?: JournalEntry;
  initialValues: JournalFormValues;
  lock: JournalLock;
}

/** The form stays mounted while the journal is locked, so that locking discards nothing. */
export function JournalEditor({
  initialEntry,
  initialValues,
  lock,
}: JournalEditorProps): ReactElement {
  const { t, formatDate, formatHijriDate } = useFormatters();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(journalFormSchema),
    defaultValues: initialValues,
    mode: 'onChange',
  });
  const { control, formState } = form;
  const date = useWatch({ control, name: 'date' });
  const { storedEntry, failure, deleteEntry } = useEntryAutosave(form, initialEntry);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isDeleted = useRef(false);
  const hasUnsavedText = failure !== undefined || Object.keys(formState.errors).length > 0;

  const { id: storedId, date: storedDate } = storedEntry ?? {};
  useEffect(() => {
    if (!storedId) return;
    navigation.dispatch(CommonActions.setParams({ date: storedDate, entryId: storedId }));
  }, [navigation, storedDate, storedId]);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    Keyboard.dismiss();
    if (isDeleted.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  async function deleteAndClose(): Promise<void> {
    if (isDeleted.current) return;
    isDeleted.current = true;
    if (await deleteEntry()) navigation.goBack();
    else isDeleted.current = false;
  }

  const header = (
    <ScreenHeader
      title={formatDate(date, 'long')}
      subtitle={`${formatDate(date, 'weekdayShort')} · ${formatHijriDate(date)}`}
      actions={
        <>
          {storedEntry && (
            <IconButton icon="trash" label={t('journal.editor.delete')} onPress={deleteAndClose} />
          )}
          <DateButton
            label={t('journal.editor.changeDate')}
            value={date}
            onSelect={(selectedDate) => form.setValue('date', selectedDate)}
          />
        </>
      }
    />
  );
  return (
    <>
      {lock.isLocked ? (
        <JournalLockScreen lock={lock} />
      ) : (
        <Screen isScrollable={false} background="surface" header={header}>
          <View className="flex-1 gap-2 px-4">
            <PromptField control={control} />
            <IntentionNote date={date} />
            <EntryTextField
              control={control}
              isStored={storedEntry !== undefined}
              hasUnsavedText={hasUnsavedText}
              saveError={failure && t(`common.errors.${failure}`)}
            />
          </View>
        </Screen>
      )}
      {blockedAction && (
        <DiscardDialog
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(undefined)}
        />
      )}
    </>
  );
}
