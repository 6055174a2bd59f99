import type { ReactElement } from 'react';

import { useFormatters } from '../hooks/useFormatters';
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
