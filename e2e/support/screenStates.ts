import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { PreviewParameters } from '../../dev/PreviewParameters';
import type { Language } from '../../src/core/i18n/languages';
import { applyLanguage, i18n } from '../../src/domain/i18n/i18n';
import { openApp } from './fixtures';

/** One state of one screen. The screenshots and the accessibility test visit every state. */
export interface ScreenState {
  name: string;
  path?: string;
  /** The default sample is `week`. */
  parameters?: PreviewParameters;
  /** A taller viewport, to show a scrolling screen whole. */
  height?: number;
  /** Finds controls by `t`, so that it works in every language. */
  prepare?: (page: Page, t: TFunction) => Promise<unknown>;
}

const STATES_DIRECTORY = path.resolve(__dirname, '../states');
const SETTLE_DELAY_MS = 350;

/** Returns the `states` export of each file in `e2e/states`, named `<file>/<state>`. */
export function listScreenStates(): ScreenState[] {
  return readdirSync(STATES_DIRECTORY).flatMap((fileName) =>
    require(path.join(STATES_DIRECTORY, fileName)).states.map((state: ScreenState) => ({
      ...state,
      name: `${path.parse(fileName).name}/${state.name}`,
    })),
  );
}

export async function openScreenState(
  page: Page,
  state: ScreenState,
  language: Language,
  parameters: PreviewParameters = {},
) {
  if (state.height) await page.setViewportSize({ ...page.viewportSize()!, height: state.height });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, state.path, { sample: 'week', language, ...parameters, ...state.parameters });
  await page.locator('#root').getByText(/./).first().waitFor({ state: 'attached' });
  applyLanguage(language);
  await state.prepare?.(page, i18n.getFixedT(language));
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(SETTLE_DELAY_MS);
}
