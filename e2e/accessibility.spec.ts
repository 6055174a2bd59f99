import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { listScreenStates, openScreenState, setColorScheme } from './support/screenStates';

for (const state of listScreenStates()) {
  test(`${state.name} has no serious accessibility violation`, async ({ page }) => {
    await openScreenState(page, state, 'en');
    for (const colorScheme of ['light', 'dark'] as const) {
      await setColorScheme(page, colorScheme);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`));
      expect(seriousViolations).toEqual([]);
    }
  });
}
