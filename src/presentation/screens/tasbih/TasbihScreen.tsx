import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { SequenceProgress } from './SequenceProgress';
import { TapArea } from './TapArea';
import { TargetChips } from './TargetChips';
import { TasbihHeader } from './TasbihHeader';
import { useResetCounter } from './useResetCounter';
import { useTasbihCounters } from './useTasbihCounters';

export function TasbihScreen(): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useFormatters();
  const { selectedCounter } = useTasbihCounters();
  const { key, presetId, count, target } = selectedCounter;
  const resetCounter = useResetCounter(key);
  const isSequence = presetId === 'afterPrayer';

  function renderFooter(): ReactElement {
    if (!isSequence) return <TargetChips counterKey={key} target={target} />;
    if (count < target) return <SequenceProgress count={count} />;
    return <Button variant="tonal" label={t('tasbih.startAgain')} onPress={resetCounter} />;
  }

  return (
    <Screen
      isScrollable={false}
      header={<TasbihHeader isSequence={isSequence} canReset={count > 0} onReset={resetCounter} />}
      footer={renderFooter()}
    >
      <TapArea counter={selectedCounter} />
    </Screen>
  );
}
