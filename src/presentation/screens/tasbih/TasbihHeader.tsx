import { useState, type ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { PhraseSheet } from './PhraseSheet';

interface TasbihHeaderProps {
  isSequence: boolean;
  canReset: boolean;
  onReset: () => void;
}

/** Takes no count, so that its props stay equal from one tap to the next. */
export function TasbihHeader({ isSequence, canReset, onReset }: TasbihHeaderProps): ReactElement {
  const { t } = useFormatters();
  const [isPhraseSheetOpen, setIsPhraseSheetOpen] = useState(false);
  const actions = (
    <>
      <IconButton
        icon="list-ul"
        label={t('tasbih.phrases.title')}
        onPress={() => setIsPhraseSheetOpen(true)}
      />
      <IconButton
        icon="rotate-left"
        label={t('tasbih.reset')}
        isDisabled={!canReset}
        onPress={onReset}
      />
    </>
  );
  return (
    <>
      <ScreenHeader
        title={t('tasbih.title')}
        subtitle={isSequence ? t('tasbih.presets.afterPrayer') : undefined}
        actions={actions}
      />
      {isPhraseSheetOpen && <PhraseSheet onClose={() => setIsPhraseSheetOpen(false)} />}
    </>
  );
}
