import { vars } from 'nativewind';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, convertToKebabCase, type Colors, type ColorScheme } from './colors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const ThemeContext = createContext<Theme>({ colorScheme: 'light', colors: COLORS.light });

export function useTheme(): Theme {
  return use(ThemeContext);
}

function createColorVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([token, color]) => [`--color-${convertToKebabCase(token)}`, color]),
  );
}

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** Fills its parent, and supplies the color tokens to `useTheme` and to class names. */
export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactElement {
  const theme = useMemo(() => ({ colorScheme, colors: COLORS[colorScheme] }), [colorScheme]);
  const colorVariables = useMemo(() => vars(createColorVariables(theme.colors)), [theme]);
  return (
    <ThemeContext value={theme}>
      <View className="flex-1 bg-background" style={colorVariables}>
        {children}
      </View>
    </ThemeContext>
  );
}
