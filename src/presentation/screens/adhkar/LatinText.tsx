import type { ReactElement } from 'react';

import { LanguageView } from '../../components/LanguageView';
import { Text, type TextProps } from '../../components/Text';
import { LanguageContext } from '../../hooks/useFormatters';

/** English text, which keeps its font and direction in the Arabic interface. */
export function LatinText(props: TextProps): ReactElement {
  return (
    <LanguageContext value="en">
      <LanguageView language="en">
        <Text accessibilityLanguage="en" {...props} />
      </LanguageView>
    </LanguageContext>
  );
}
