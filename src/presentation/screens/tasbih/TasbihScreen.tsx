import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';

import { updateCounter } from '../../../domain/tasbih/updateCounter';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useShowSnackbar } from '../../components/Snackbar';
import { useDomainAction } from '../../hooks/useDomainAction';
import { useFormatters } from '../../hooks/useFormatters';
import { PhraseSheet } from './PhraseSheet';
import { SequenceProgress } from './SequenceProgress';
import { TapArea } from './TapArea';
import { TargetChips } from './TargetChips';
import { useTasbihCounters } from './useTasbihCounters';

export function TasbihScreen(): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t, formatInteger } = useFormatters();
  const showSnackbar = useShowSnackbar();
  const changeCounter = useDomainAction(updateCounter);
  const { selectedCounter } = useTasbihCounters();
  const [isPhraseSheetOpen, setIsPhraseSheetOpen] = useState(false);
  const { key, presetId, count, target } = selectedCounter;
  const isSequence = presetId === 'afterPrayer';

  async function resetWithUndo(): Promise<void> {
    if (!(await changeCounter(key, () => ({ count: 0 })))) return;
    showSnackbar({
      message: t('tasbih.resetDone', { value: formatInteger(count) }),
      // Adds to the current count, so that taps made since the reset are kept.
      onUndo: () => changeCounter(key, (counter) => ({ count: counter.count + count })),
    });
  }

  function renderFooter(): ReactElement {
    if (!isSequence) return <TargetChips counterKey={key} target={target} />;
    if (count < target) return <SequenceProgress count={count} />;
    return <Button variant="tonal" label={t('tasbih.startAgain')} onPress={resetWithUndo} />;
  }

  return (
    <Screen
      isScrollable={false}
      footer={renderFooter()}
      header={
        <ScreenHeader
          title={t('tasbih.title')}
          subtitle={isSequence ? t('tasbih.presets.afterPrayer') : undefined}
          actions={
            <>
              <IconButton
                icon="list-ul"
                label={t('tasbih.phrases.title')}
                onPress={() => setIsPhraseSheetOpen(true)}
              />
              <IconButton
                icon="rotate-left"
                label={t('tasbih.reset')}
                isDisabled={count === 0}
                onPress={resetWithUndo}
              />
            </>
          }
        />
      }
    >
      <TapArea counter={selectedCounter} />
      {isPhraseSheetOpen && <PhraseSheet onClose={() => setIsPhraseSheetOpen(false)} />}
    </Screen>
  );
}
