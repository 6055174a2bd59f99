import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { SvgIconProps } from '../../components/Icon';

const DISC_PATH = 'M1.5 14a8.5 8.5 0 1 0 17 0a8.5 8.5 0 1 0-17 0';
const CRATERS_AND_STAR_PATH =
  'M5.2 12.2a2.1 2.1 0 1 0 4.2 0a2.1 2.1 0 1 0-4.2 0M10.6 17a1.4 1.4 0 1 0 2.8 0a1.4 1.4 0 1 0-2.8 0M20 0l1.1 2.9L24 4l-2.9 1.1L20 8l-1.1-2.9L16 4l2.9-1.1z';

/** Font Awesome has no full moon. */
export function FullMoonIcon({ size, color }: SvgIconProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={DISC_PATH} fill="none" stroke={color} strokeWidth={2.2} />
      <Path d={CRATERS_AND_STAR_PATH} fill={color} />
    </Svg>
  );
}
