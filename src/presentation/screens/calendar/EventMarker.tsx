import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CalendarEvent } from '../../../core/calendar/listEvents';
import { Icon } from '../../components/Icon';

export const EVENT_KINDS = ['DAY', 'NIGHT', 'MONTHLY'] as const;

interface EventMarkerProps {
  kind: CalendarEvent['kind'];
  isOnPrimary?: boolean;
}

/** Each kind has its own shape, so that color is not the only difference. */
export function EventMarker({ kind, isOnPrimary = false }: EventMarkerProps): ReactElement {
  if (kind === 'NIGHT') {
    return <Icon source="moon" size={9} color={isOnPrimary ? 'onPrimary' : 'accent'} />;
  }
  const borderClassName = isOnPrimary ? 'border-on-primary' : 'border-accent';
  const widthClassName = kind === 'DAY' ? 'border-4' : 'border-[1.5px]';
  return <View className={`h-2 w-2 rounded-full ${borderClassName} ${widthClassName}`} />;
}
