import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { SvgIconProps } from '../../components/Icon';

/** One hand with its palm up and its thumb outward. The other hand is its mirror image. */
const PALM =
  'M4.3 10.4H11.4V15.6C11.4 17.3 11 18.4 10.4 19.3V20.9Q10.4 21.8 9.5 21.8H6.4Q5.5 21.8 5.5 20.9V19.7C3.8 18.7 2.6 17.2 2 15.4L.8 11.9A1 1 0 0 1 2.7 11.2L3.7 13.7Q4.3 14.7 4.3 13.5Z';
const FINGERS = 'M5.05 11V4.9M6.92 11V3.4M8.78 11V4.3M10.65 11V6.6';
const MIRROR_TRANSFORM = 'matrix(-1 0 0 1 24 0)';

function Hand({ color, transform }: { color: string; transform?: string }): ReactElement {
  return (
    <G transform={transform}>
      <Path d={PALM} fill={color} />
      <Path d={FINGERS} fill="none" stroke={color} strokeWidth={1.5} strokeLinecap="round" />
    </G>
  );
}

/** The drawing has finer parts than a Font Awesome glyph, so it needs more room to weigh the same. */
const OPTICAL_SCALE = 1.4;

export function OpenPalmsIcon({ size, color }: SvgIconProps): ReactElement {
  const length = size * OPTICAL_SCALE;
  return (
    <Svg aria-hidden width={length} height={length} viewBox="0 0 24 24">
      <Hand color={color} />
      <Hand color={color} transform={MIRROR_TRANSFORM} />
    </Svg>
  );
}
