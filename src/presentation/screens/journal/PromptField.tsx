import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import type { JournalFormValues } from '../../../core/journal/journalEntrySchema';
import { isCustomPrompt, PROMPT_IDS } from '../../../core/journal/journalPrompts';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { OptionCard } from '../../components/OptionCard';
import { Sheet } from '../../components/Sheet';
import { useShowSnackbar } from '../../components/Snackbar';
import { useFormatters } from '../../hooks/useFormatters';
import { PromptCard } from './PromptCard';

interface PromptSheetProps {
  prompt: string;
  onSelect: (prompt: string) => void;
  onWriteCustom: () => void;
  onClose: () => void;
}

function PromptSheet({ prompt, onSelect, onWriteCustom, onClose }: PromptSheetProps): ReactElement {
  const { t } = useFormatters();
  return (
    <Sheet title={t('journal.editor.choosePrompt')} onClose={onClose}>
      <ChipGroup>
        <Chip icon="pen" label={t('journal.editor.writePrompt')} onPress={onWriteCustom} />
        <Chip icon="ban" label={t('journal.editor.noPrompt')} onPress={() => onSelect('')} />
      </ChipGroup>
      <View className="gap-2">
        {PROMPT_IDS.map((promptId) => {
          const title = t(`journal.prompts.${promptId}`);
          return (
            <OptionCard
              key={promptId}
              title={title}
              isSelected={title === prompt}
              onSelect={() => onSelect(title)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

/** A custom prompt is typed in the editor and not in the sheet, so that autosave covers it. */
export function PromptField({ control }: { control: Control<JournalFormValues> }): ReactElement {
  const { t } = useFormatters();
  const {
    field: { value, onChange },
    fieldState: { invalid },
  } = useController({ control, name: 'prompt' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isWritingCustom, setIsWritingCustom] = useState(invalid);
  const showSnackbar = useShowSnackbar();
  const changeLabel = t('journal.editor.changePrompt');

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function applyPrompt(prompt: string, isCustom: boolean): void {
    onChange(prompt);
    setIsWritingCustom(isCustom);
    setIsSheetOpen(false);
  }

  function selectPrompt(prompt: string): void {
    applyPrompt(prompt, false);
    if (!isCustomPrompt(value)) return;
    showSnackbar({
      message: t('journal.editor.promptReplaced'),
      onUndo: () => applyPrompt(value, true),
    });
  }

  function renderPrompt(): ReactElement {
    if (isWritingCustom) {
      return (
        <FormTextField
          autoFocus
          control={control}
          name="prompt"
          label={t('journal.editor.customPrompt')}
          trailing={
            <IconButton icon="list" variant="plain" label={changeLabel} onPress={openSheet} />
          }
        />
      );
    }
    if (value !== '') {
      return (
        <PromptCard prompt={value} label={changeLabel} icon="chevron-down" onPress={openSheet} />
      );
    }
    return (
      <Button
        variant="text"
        icon="lightbulb"
        label={t('journal.editor.addPrompt')}
        className="self-start"
        onPress={openSheet}
      />
    );
  }

  return (
    <>
      {renderPrompt()}
      {isSheetOpen && (
        <PromptSheet
          prompt={value}
          onSelect={selectPrompt}
          onWriteCustom={() => applyPrompt(isCustomPrompt(value) ? value : '', true)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
