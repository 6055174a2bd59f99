import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';

import {
  isDateInRange,
  isoDateSchema,
  SUPPORTED_DATE_RANGE,
  type IsoDate,
} from '../../../core/time/isoDate';
import type { TabParams } from '../../routeParams';

/**
 * Returns the date that the user or the route's `date` parameter chose last. Without a choice, or
 * after a return to `currentDate`, it follows `currentDate`.
 */
export function useSelectedDate(currentDate: IsoDate): [IsoDate, (date: IsoDate) => void] {
  const { params } = useRoute<RouteProp<TabParams, 'Planner'>>();
  const [selection, setSelection] = useState<{ params: typeof params; date?: IsoDate }>();
  const linkedDate = isoDateSchema.safeParse(params?.date).data;
  const routeDate =
    linkedDate && isDateInRange(linkedDate, SUPPORTED_DATE_RANGE) ? linkedDate : undefined;
  // A tab press clears the parameters, which is not a new choice.
  const isRouteNewer = !selection || (routeDate !== undefined && selection.params !== params);
  return [
    (isRouteNewer ? routeDate : selection.date) ?? currentDate,
    (date) => setSelection({ params, date: date === currentDate ? undefined : date }),
  ];
}
