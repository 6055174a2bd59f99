import { test } from '../../e2e/support/fixtures';
import { listScreenStates, openScreenState, setColorScheme } from '../../e2e/support/screenStates';

for (const state of listScreenStates()) {
  test(state.name, async ({ page }, { project }) => {
    await openScreenState(page, state, project.metadata.language, project.metadata.parameters);
    for (const colorScheme of ['light', 'dark'] as const) {
      await setColorScheme(page, colorScheme);
      await page.screenshot({
        path: `screenshots/${project.name}-${colorScheme}/${state.name}.png`,
      });
    }
  });
}
