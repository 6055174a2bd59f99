import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface LanguageViewProps {
  language: 'ar' | 'en' | 'ur';
  children: ReactNode;
}

/** Lays out its children in the direction of `language`, whatever the interface's direction is. */
export function LanguageView({ language, children }: LanguageViewProps): ReactElement {
  // A phone resolves start and end from the `direction` style, and react-native-web from `lang`.
  const languageProps = { lang: language };
  return (
    <View {...languageProps} style={{ direction: language === 'en' ? 'ltr' : 'rtl' }}>
      {children}
    </View>
  );
}
