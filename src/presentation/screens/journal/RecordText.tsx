import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { createExcerpt, highlightWords, splitWords } from '../../../core/journal/journalSearch';
import { Text, type TextProps } from '../../components/Text';
import { useLanguage } from '../../hooks/useFormatters';
import { useTheme } from '../../theme/ThemeProvider';
import { FONT_FAMILIES } from '../../theme/typography';

/** A context, so that a keystroke re-renders the texts of the list and not the rows around them. */
export const SearchTermsContext = createContext<readonly string[]>([]);

interface RecordTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** Shows only the passage around the first match. */
  isExcerpt?: boolean;
}

/** The user's text, with the words that match the search emphasised. */
export function RecordText({ text, isExcerpt = false, ...props }: RecordTextProps): ReactElement {
  const terms = use(SearchTermsContext);
  const { colors } = useTheme();
  const matchStyle = {
    color: colors.text,
    backgroundColor: colors.accentContainer,
    fontFamily: FONT_FAMILIES[useLanguage()].bold,
  };
  const segments = isExcerpt ? createExcerpt(text, terms) : highlightWords(splitWords(text), terms);
  return (
    <Text isUserText {...props}>
      {segments.map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} style={matchStyle}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
