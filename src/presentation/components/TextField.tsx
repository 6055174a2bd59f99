import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { isRtlLanguage } from '../../core/i18n/languages';
import { useLanguage } from '../hooks/useFormatters';
import { useTheme } from '../theme/ThemeProvider';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS } from '../theme/typography';
import { Field, type FieldProps } from './Field';
import { Icon, type IconSource } from './Icon';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string;
  /** Must accept the text as typed. Validate it, and show `error`, instead of altering it. */
  onChangeText: (text: string) => void;
  icon?: IconSource;
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  hint,
  error,
  isLabelHidden,
  icon,
  trailing,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const language = useLanguage();
  const [isFocused, setIsFocused] = useState(false);

  // Inside a portal, `value` arrives one render after the keystroke. The native input would be
  // reset to the previous text in between and lose its cursor, so the text is also kept here.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  const idleBorderClassName = isFocused ? 'border-primary' : 'border-outline';
  return (
    <Field label={label} hint={hint} error={error} isLabelHidden={isLabelHidden}>
      <View
        className={`flex-row items-center gap-2.5 rounded-control border bg-surface ps-4 ${trailing ? 'pe-1' : 'pe-4'} ${error ? 'border-danger' : idleBorderClassName}`}
      >
        {icon && <Icon source={icon} size={15} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          value={text}
          onChangeText={(nextText) => {
            setText(nextText);
            onChangeText(nextText);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-0 py-3 ${inputProps.multiline ? 'min-h-28' : 'min-h-[50px]'}`}
          style={{
            color: colors.text,
            fontFamily: FONT_FAMILIES[language].regular,
            fontSize: TEXT_VARIANTS.rowTitle.fontSize,
            // TextInput does not mirror its alignment with the layout.
            textAlign: isRtlLanguage(language) ? 'right' : 'left',
            verticalAlign: inputProps.multiline ? 'top' : 'middle',
            // The border around the field shows the focus.
            outlineStyle: 'solid',
            outlineWidth: 0,
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}
