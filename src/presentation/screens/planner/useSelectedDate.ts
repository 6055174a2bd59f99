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
 * Returns the date that the user or the route's `date` parameter chose last. A choice lasts until
 * `currentDate` changes, so that each day starts at its own plan.
 */
export function useSelectedDate(currentDate: IsoDate): [IsoDate, (date: IsoDate) => void] {
  const { params } = useRoute<RouteProp<TabParams, 'Planner'>>();
  const linkedDate = isoDateSchema.safeParse(params?.date).data;
  const routeDate =
    linkedDate && isDateInRange(linkedDate, SUPPORTED_DATE_RANGE) ? linkedDate : undefined;
  const [selection, setSelection] = useState({ params, currentDate, date: routeDate });
  const selectDate = (date: IsoDate): void => setSelection({ params, currentDate, date });
  // A tab press clears the parameters, which is not a new choice.
  if (routeDate && selection.params !== params) selectDate(routeDate);
  const selectedDate = selection.currentDate === currentDate ? selection.date : undefined;
  return [selectedDate ?? currentDate, selectDate];
}
