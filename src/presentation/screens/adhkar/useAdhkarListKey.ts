import { useMemo, useState } from 'react';

import type { AdhkarListKey, AdhkarSession } from '../../../core/adhkar/dhikrCountSchema';
import { findAdhkarPeriod, type AdhkarPeriod } from '../../../core/adhkar/findAdhkarPeriod';
import { getDisplayOffsetMinutes } from '../../../domain/time/displayTime';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';

/**
 * Returns the list to show, and a function that switches lists. The clock is read on opening and
 * on return to the foreground only, so that the list does not change during a recitation.
 */
export function useAdhkarListKey(): [AdhkarListKey, (session: AdhkarSession) => void] {
  const { clock, deviceLocale } = useServices();
  const settings = useSettings();

  function findCurrentPeriod(): AdhkarPeriod {
    const nowMs = clock.getNowMs();
    const utcOffsetMinutes = getDisplayOffsetMinutes(deviceLocale, settings, nowMs);
    return findAdhkarPeriod(nowMs, settings, utcOffsetMinutes);
  }

  const [period, setPeriod] = useState(findCurrentPeriod);
  const [session, setSession] = useState(period.session);

  useAppStateChange((status) => {
    if (status !== 'active') return;
    const currentPeriod = findCurrentPeriod();
    const isSamePeriod =
      currentPeriod.session === period.session &&
      currentPeriod.dates.EVENING === period.dates.EVENING;
    setPeriod(currentPeriod);
    if (!isSamePeriod) setSession(currentPeriod.session);
  });

  const date = period.dates[session];
  return [useMemo(() => ({ date, session }), [date, session]), setSession];
}
