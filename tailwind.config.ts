import type { Config } from 'tailwindcss';

import { COLORS, convertToKebabCase } from './src/presentation/theme/colors';

// ThemeProvider supplies the variables, so one class serves both color schemes.
const tokenColors = Object.fromEntries(
  Object.keys(COLORS.light)
    .map(convertToKebabCase)
    .map((name) => [name, `var(--color-${name})`]),
);

const config: Config = {
  content: { relative: true, files: ['./src/**/*.tsx', './dev/*.tsx', './dev/fakes/*.tsx'] },
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...tokenColors, transparent: 'transparent' },
    extend: {
      borderRadius: { control: '16px', card: '20px', sheet: '24px' },
      maxWidth: { content: '640px' },
    },
  },
};

export default config;
