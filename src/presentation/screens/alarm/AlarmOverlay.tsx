import type { ReactElement } from 'react';

import { Portal } from '../../components/Portal';
import { AlarmScreen } from './AlarmScreen';
import { useActiveAlarm } from './useActiveAlarm';

/** Covers the app while an alarm rings. */
export function AlarmOverlay(): ReactElement | null {
  const alarm = useActiveAlarm();
  if (!alarm) return null;
  return (
    <Portal>
      <AlarmScreen alarm={alarm} />
    </Portal>
  );
}
