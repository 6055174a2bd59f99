import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AppState, BackHandler } from 'react-native';

import { AppProviders } from '../../AppProviders';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useBackHandler } from '../../hooks/useBackHandler';
import type { AppServices } from '../../hooks/useServices';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { AlarmScreen } from './AlarmScreen';
import { useActiveAlarm } from './useActiveAlarm';

/** The activity can start before the service's task has published the alarm. */
const ALARM_START_TIMEOUT_MS = 5000;

/** Closes the activity once its alarm has ended, or if none starts. */
function useActivityExit(hasAlarm: boolean): void {
  const [isForeground, setIsForeground] = useState(AppState.currentState !== 'background');
  const hasShownAlarm = useRef(false);
  const hasExited = useRef(false);
  useAppStateChange((status) => setIsForeground(status === 'active'));

  useEffect(() => {
    hasShownAlarm.current ||= hasAlarm;
    // `exitApp` acts on whichever activity is resumed, so a second call would close the main one.
    if (hasAlarm || !isForeground || hasExited.current) return;
    const timer = setTimeout(
      () => {
        hasExited.current = true;
        BackHandler.exitApp();
      },
      hasShownAlarm.current ? 0 : ALARM_START_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [hasAlarm, isForeground]);
}

function AlarmRootContent(): ReactElement {
  const alarm = useActiveAlarm();
  useActivityExit(alarm !== null);
  // Both roots receive Back, so it would otherwise navigate in the main one.
  useBackHandler(() => undefined);
  return <ThemeProvider colorScheme="dark">{alarm && <AlarmScreen alarm={alarm} />}</ThemeProvider>;
}

/** The React root of Android's lock-screen activity. It can reach nothing but the alarm. */
export function AlarmRoot({ services }: { services: AppServices }): ReactElement {
  return (
    <AppProviders services={services}>
      <AlarmRootContent />
    </AppProviders>
  );
}
