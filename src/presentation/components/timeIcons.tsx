import type { ComponentType, ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { TimeName } from '../../core/prayer/prayerNames';
import type { SvgIconProps } from './Icon';

const HORIZON_WITH_SUN = 'M2.5 19h19M7.5 19a4.5 4.5 0 0 1 9 0M4.4 12.6l1.5 1.3M19.6 12.6l-1.5 1.3';

function createStrokeIcon(pathData: string): ComponentType<SvgIconProps> {
  return function StrokeIcon({ size, color }: SvgIconProps): ReactElement {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={pathData}
          fill="none"
          stroke={color}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

export const TIME_ICONS: Record<TimeName, ComponentType<SvgIconProps>> = {
  fajr: createStrokeIcon(
    'M2.5 16h19M7 20h10M12 6v4.5M6.3 8.3l2.3 3.2M17.7 8.3l-2.3 3.2M2.8 12l2.6 1.3M21.2 12l-2.6 1.3',
  ),
  sunrise: createStrokeIcon(`${HORIZON_WITH_SUN}M12 10.5v-7M9.2 6.2L12 3.5l2.8 2.7`),
  dhuhr: createStrokeIcon(
    'M8 12a4 4 0 1 0 8 0a4 4 0 1 0-8 0M12 2.5v2M12 19.5v2M2.5 12h2M19.5 12h2M5.3 5.3l1.4 1.4M17.3 17.3l1.4 1.4M5.3 18.7l1.4-1.4M17.3 6.7l1.4-1.4',
  ),
  asr: createStrokeIcon(
    'M8.5 11.5a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0M12 3v1.8M3.5 11.5h1.8M18.7 11.5h1.8M6 5.5l1.3 1.3M18 5.5l-1.3 1.3M3.5 20h17',
  ),
  maghrib: createStrokeIcon(`${HORIZON_WITH_SUN}M12 3.5v7M9.2 7.8l2.8 2.7l2.8-2.7`),
  isha: createStrokeIcon('M10 3.6a8.6 8.6 0 1 0 10.4 10.4A7.6 7.6 0 0 1 10 3.6z'),
};
