import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { isRtlLanguage } from '../../../core/i18n/languages';
import { MAX_ENTRY_LENGTH, type JournalFormValues } from '../../../core/journal/journalEntrySchema';
import { splitWords } from '../../../core/journal/journalSearch';
import { countCharacters } from '../../../core/text/countCharacters';
import { Field } from '../../components/Field';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasStorageIssue } from '../../hooks/useHasStorageIssue';
import { useTheme } from '../../theme/ThemeProvider';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS } from '../../theme/typography';

/** From this length, the character count replaces the word count. */
const NEAR_LIMIT_LENGTH = 0.9 * MAX_ENTRY_LENGTH;

interface EntryTextFieldProps {
  control: Control<JournalFormValues>;
  isStored: boolean;
  hasUnsavedText: boolean;
  saveError: string | undefined;
}

/** Fills the space above the keyboard and scrolls itself, which keeps the cursor visible. */
export function EntryTextField({
  control,
  isStored,
  hasUnsavedText,
  saveError,
}: EntryTextFieldProps): ReactElement {
  const { t, language, formatInteger } = useFormatters();
  const { colors, colorScheme } = useTheme();
  const hasFailedWrite = useHasStorageIssue('WRITE_FAILED');
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'text' });

  const label = t('journal.editor.text');
  const savedStatus = isStored ? 'saved' : 'autosave';
  const lengthText =
    value.length < NEAR_LIMIT_LENGTH
      ? t('journal.editor.wordCount', { count: splitWords(value).length })
      : t('common.characterCount', {
          length: formatInteger(countCharacters(value)),
          limit: formatInteger(MAX_ENTRY_LENGTH),
        });
  return (
    <>
      <TextInput
        multiline
        autoFocus={!isStored}
        aria-label={label}
        placeholder={t('journal.editor.placeholder')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        className="flex-1 px-1 py-2"
        style={{
          color: colors.text,
          fontFamily: FONT_FAMILIES[language].regular,
          fontSize: TEXT_VARIANTS.rowTitle.fontSize,
          lineHeight: TEXT_VARIANTS.headline.lineHeight,
          textAlign: isRtlLanguage(language) ? 'right' : 'left',
          verticalAlign: 'top',
          outlineStyle: 'solid',
          outlineWidth: 0,
        }}
      />
      <View className="border-t border-border px-1 py-2.5">
        <Field
          isLabelHidden
          label={label}
          error={error ? t(error.message as ParseKeys) : saveError}
        >
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="caption" color="textSecondary">
              {t(`journal.editor.${hasUnsavedText || hasFailedWrite ? 'notSaved' : savedStatus}`)}
            </Text>
            <Text variant="caption" color="textSecondary" isTabular>
              {lengthText}
            </Text>
          </View>
        </Field>
      </View>
    </>
  );
}
