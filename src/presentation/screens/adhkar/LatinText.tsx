import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type TextProps } from '../../components/Text';
import { LanguageContext } from '../../hooks/useFormatters';

/** English text, which keeps its font and direction in the Arabic interface. */
export function LatinText(props: TextProps): ReactElement {
  return (
    <LanguageContext value="en">
      <View style={{ direction: 'ltr' }}>
        <Text accessibilityLanguage="en" style={{ textAlign: 'auto' }} {...props} />
      </View>
    </LanguageContext>
  );
}
