import { globSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, getControl, openApp, test } from './support/fixtures';

const MODULE_PREFIX = '__d(';
const IDLE_DELAY_MS = 2000;

/** Returns the source of each bundled module, split by whether start-up evaluated it. */
async function listStartupModules(page: Page) {
  await page.coverage.startJSCoverage();
  await openApp(page, '', { sample: 'week' });
  await getControl(page, 'Mark Dhuhr as prayed').waitFor();
  await page.waitForTimeout(IDLE_DELAY_MS);
  const scripts = await page.coverage.stopJSCoverage();
  const { source, functions } = scripts.find(({ url }) => url.includes('/js/web/'))!;
  const factories = functions
    .map(({ ranges }) => ranges[0])
    .filter(({ startOffset }) =>
      source.startsWith(MODULE_PREFIX, startOffset - MODULE_PREFIX.length),
    );
  const getSource = ({ startOffset, endOffset }) => source.slice(startOffset, endOffset);
  return {
    evaluated: factories.filter(({ count }) => count > 0).map(getSource),
    unevaluated: factories.filter(({ count }) => count === 0).map(getSource),
  };
}

for (const [content, sampleText] of [
  ['the city list', 'Surabaya'],
  ['the Quran translation', 'Master of the Day of Judgment'],
]) {
  test(`start-up does not evaluate ${content}`, async ({ page }) => {
    const { evaluated, unevaluated } = await listStartupModules(page);

    expect(unevaluated.some((source) => source.includes(sampleText))).toBe(true);
    expect(evaluated.some((source) => source.includes(sampleText))).toBe(false);
  });
}

test('start-up evaluates no screen but Today', async ({ page }) => {
  const { evaluated } = await listStartupModules(page);
  const screenNames = globSync('src/presentation/screens/*/*Screen.tsx').map(
    (file) => path.parse(file).name,
  );
  const evaluatedNames = screenNames.filter((name) =>
    evaluated.some((source) => source.includes(`.${name}=`)),
  );

  expect(evaluatedNames).toEqual(['TodayScreen']);
});
