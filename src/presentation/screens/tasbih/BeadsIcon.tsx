import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { SvgIconProps } from '../../components/Icon';
import { createBeadPath } from './beadPaths';

const RING = { centerX: 12, centerY: 8.9, ringRadius: 7, beadCount: 12 };
const BEAD_RADIUS = 1.55;
const TASSEL = 'M11.5 17h1v1.4q1.6 1.6 2 4.9q-2.5.8-5 0q.4-3.3 2-4.9z';
const BEADS = Array.from({ length: RING.beadCount }, (_, index) =>
  createBeadPath(RING, index, BEAD_RADIUS),
).join('');
/** Upright, a ring above a tassel resembles the female sign. */
const TILT_TRANSFORM = 'rotate(35 12 12)';
/** Matches the visual weight of a Font Awesome glyph of the same `size`. */
const OPTICAL_SCALE = 1.45;

export function BeadsIcon({ size, color }: SvgIconProps): ReactElement {
  const length = size * OPTICAL_SCALE;
  return (
    <Svg aria-hidden width={length} height={length} viewBox="0 0 24 24">
      <Path d={BEADS} fill={color} transform={TILT_TRANSFORM} />
      <Path d={TASSEL} fill={color} transform={TILT_TRANSFORM} />
    </Svg>
  );
}
