import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import { memo, type ComponentType, type ReactElement } from 'react';

import { isRtlLanguage } from '../../core/i18n/languages';
import { useLanguage } from '../hooks/useFormatters';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

// The set of one style renders without searching the glyph lists for each icon.
const SolidGlyph = FontAwesome6.StyledIconSet('solid');
const OutlinedGlyph = FontAwesome6.StyledIconSet('regular');

export interface SvgIconProps {
  size: number;
  color: string;
}

/** The name of a Font Awesome 6 glyph, or a component that draws an icon. */
export type IconSource = string | ComponentType<SvgIconProps>;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorToken;
  isOutlined?: boolean;
}

/** Decorative: the control around it carries the label. Left and right glyphs mirror in RTL. */
export const Icon = memo(function Icon({
  source: Source,
  size = 16,
  color = 'text',
  isOutlined = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const isRtl = isRtlLanguage(useLanguage());
  if (typeof Source !== 'string') return <Source size={size} color={colors[color]} />;

  const isMirrored = isRtl && /^(chevron|arrow)-(left|right)$/.test(Source);
  const Glyph = isOutlined ? OutlinedGlyph : SolidGlyph;
  return (
    <Glyph
      aria-hidden
      name={Source}
      size={size}
      color={colors[color]}
      style={isMirrored ? { transform: [{ scaleX: -1 }] } : undefined}
    />
  );
});
