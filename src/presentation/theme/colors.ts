const lightColors = {
  background: '#F7F8F6',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF1EE',
  /** Decoration only. A control's edge uses `outline`. */
  border: '#E1E6E1',
  outline: '#7F8982',
  text: '#1B211D',
  textSecondary: '#59625C',
  primary: '#24733A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6F2E8',
  accent: '#8A5A00',
  accentContainer: '#FBF1DA',
  danger: '#B3261E',
  categoryWork: '#1F62A8',
  categoryRest: '#6A4FB3',
  categoryFamily: '#A84A1B',
  sun: '#F2B33D',
  scrim: '#10131173',
  inverseSurface: '#252B27',
  onInverseSurface: '#F1F4F1',
  inversePrimary: '#81C784',
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#101311',
  surface: '#1A1F1C',
  surfaceMuted: '#252B27',
  border: '#2E3630',
  outline: '#78837B',
  text: '#F1F4F1',
  textSecondary: '#A9B3AC',
  primary: '#81C784',
  onPrimary: '#0C2412',
  primaryContainer: '#1F3325',
  accent: '#F0C468',
  accentContainer: '#352C16',
  danger: '#F2A19B',
  categoryWork: '#8CBDF2',
  categoryRest: '#BBA8F2',
  categoryFamily: '#F0A983',
  sun: '#F2B33D',
  scrim: '#000000A6',
  inverseSurface: '#EEF1EE',
  onInverseSurface: '#1B211D',
  inversePrimary: '#24733A',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** `primaryContainer` is `primary-container` in class names and CSS variables. */
export function convertToKebabCase(token: string): string {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
