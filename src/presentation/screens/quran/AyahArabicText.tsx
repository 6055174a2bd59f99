import type { ReactElement } from 'react';

import { bindPauseMarks } from '../../../core/quran/bindPauseMarks';
import { ArabicText } from '../../components/ArabicText';
import { LanguageView } from './LanguageView';

export function AyahArabicText({
  text,
  fontSize,
}: {
  text: string;
  fontSize: number;
}): ReactElement {
  return (
    <LanguageView language="ar">
      <ArabicText fontSize={fontSize}>{bindPauseMarks(text)}</ArabicText>
    </LanguageView>
  );
}
