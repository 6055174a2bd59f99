import { listWidgetThemes } from '../../src/core/widgets/widgetThemes';
import type { ScreenState } from '../support/screenStates';

const SCREEN = { path: 'widgets', height: 1100 };

export const states: ScreenState[] = [
  { ...SCREEN, name: 'default' },
  {
    ...SCREEN,
    name: 'no-tasks',
    parameters: { sample: 'empty', now: '2027-01-15T10:00:00Z', clock: '12' },
  },
  { ...SCREEN, name: 'no-location', parameters: { sample: 'empty', city: 'none' } },
  ...listWidgetThemes(true).map((widgetTheme) => ({
    ...SCREEN,
    name: `theme-${widgetTheme}`,
    parameters: { settings: JSON.stringify({ widgetTheme, supporter: true }) },
  })),
];
