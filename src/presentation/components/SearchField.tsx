import type { ReactElement } from 'react';

import { useFormatters } from '../hooks/useFormatters';
import { MAX_HEADER_FONT_SCALE } from '../theme/typography';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps): ReactElement {
  const { t } = useFormatters();
  const { label, value, onChangeText } = props;
  return (
    <TextField
      isLabelHidden
      icon="magnifying-glass"
      placeholder={label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      trailing={
        value !== '' && (
          <IconButton
            icon="circle-xmark"
            variant="plain"
            color="textSecondary"
            label={t('common.actions.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
