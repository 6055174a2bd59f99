import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { SvgIconProps } from '../../components/Icon';

/** One hand with its palm up and its thumb outward. The other hand is its mirror image. */
const PALM =
  'M4.35 11.6H11.2V16.2Q11.2 17.9 10.4 19V21.2Q10.4 22 9.6 22H5.9Q5.1 22 5.1 21.2V19.6Q3.1 18.2 2.3 16L4.35 14.6Z';
const FINGERS = 'M5.05 12V4.6M6.87 12V3.1M8.68 12V4M10.5 12V6.4';
const THUMB = 'M3.3 15.9L1.5 10.9';
const MIRROR_TRANSFORM = 'matrix(-1 0 0 1 24 0)';

function Hand({ color, transform }: { color: string; transform?: string }): ReactElement {
  const strokeProps = { transform, fill: 'none', stroke: color, strokeLinecap: 'round' } as const;
  return (
    <>
      <Path d={PALM} fill={color} transform={transform} />
      <Path d={FINGERS} strokeWidth={1.4} {...strokeProps} />
      <Path d={THUMB} strokeWidth={1.9} {...strokeProps} />
    </>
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
