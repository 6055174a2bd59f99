import type { Settings } from '../settings/settingsSchema';

type HexColor = `#${string}`;

export interface WidgetPalette {
  /** Android's widget gradients take exactly two colors. */
  gradientStart: HexColor;
  gradientEnd: HexColor;
  text: HexColor;
  textSecondary: HexColor;
  /** The heading, and the fill behind the next time, whose text is `gradientEnd`. */
  accent: HexColor;
}

const FREE_THEMES = ['garden', 'night', 'dawn'] as const;
const SUPPORTER_THEMES = ['dusk', 'ocean', 'desert', 'pearl'] as const;
const DEFAULT_THEME = 'garden';

export type WidgetTheme = (typeof FREE_THEMES | typeof SUPPORTER_THEMES)[number];

export const WIDGET_PALETTES: Record<WidgetTheme, WidgetPalette> = {
  garden: {
    gradientStart: '#226B38',
    gradientEnd: '#0C3324',
    text: '#FFFFFF',
    textSecondary: '#D5EBDA',
    accent: '#FFE3A3',
  },
  night: {
    gradientStart: '#27366B',
    gradientEnd: '#090D1F',
    text: '#FFFFFF',
    textSecondary: '#C6CEEC',
    accent: '#FFD98A',
  },
  dawn: {
    gradientStart: '#FFF3D6',
    gradientEnd: '#FBCDB8',
    text: '#33190F',
    textSecondary: '#63402F',
    accent: '#8F3410',
  },
  dusk: {
    gradientStart: '#963A55',
    gradientEnd: '#321A57',
    text: '#FFFFFF',
    textSecondary: '#F6DDE6',
    accent: '#FFDDB0',
  },
  ocean: {
    gradientStart: '#0A6774',
    gradientEnd: '#0A2A52',
    text: '#FFFFFF',
    textSecondary: '#D0ECF2',
    accent: '#A9F3E4',
  },
  desert: {
    gradientStart: '#94491A',
    gradientEnd: '#46200F',
    text: '#FFFFFF',
    textSecondary: '#FAE4D0',
    accent: '#FFE5A8',
  },
  pearl: {
    gradientStart: '#FCFDFF',
    gradientEnd: '#D3DFEE',
    text: '#15202E',
    textSecondary: '#435266',
    accent: '#1F5390',
  },
};

export function listWidgetThemes(isSupporter: boolean): readonly WidgetTheme[] {
  return isSupporter ? [...FREE_THEMES, ...SUPPORTER_THEMES] : FREE_THEMES;
}

/** An imported `widgetTheme` can be unknown, or a supporter theme without `supporter`. */
export function resolveWidgetTheme({
  widgetTheme,
  supporter,
}: Pick<Settings, 'widgetTheme' | 'supporter'>): WidgetTheme {
  return listWidgetThemes(supporter).find((theme) => theme === widgetTheme) ?? DEFAULT_THEME;
}
