import type { Page } from '@playwright/test';

import { expect, getControl, openApp, restartApp, test } from './support/fixtures';

function getTasks(page: Page, intervalName: string) {
  return getControl(page, intervalName, 'group').getByRole('checkbox');
}

async function expectTitles(page: Page, intervalName: string, titles: string[]) {
  await expect(getControl(page, intervalName, 'group')).toBeVisible();
  await expect
    .poll(() =>
      getTasks(page, intervalName).evaluateAll((nodes) => nodes.map((node) => node.ariaLabel)),
    )
    .toEqual(titles);
}

async function pickValue(page: Page, value: string) {
  await page.locator('input[type=date], input[type=time]').fill(value);
  await getControl(page, 'Done').click();
}

/** Opens the sample day, scrolled to Dhuhr. */
async function openWeek(page: Page) {
  await openApp(page, 'planner', { sample: 'week' });
  // The button is the last row to render, so the day has its full height.
  await getControl(page, 'Copy this day to another date').waitFor();
  await getControl(page, /^Dhuhr – Asr, /).click({ trial: true });
  await getControl(page, /^Dhuhr – Asr, /).evaluate((node) => node.scrollIntoView());
  await expect(getControl(page, /^Fajr – Sunrise, /)).not.toBeInViewport();
}

async function getCenter(page: Page, name: string | RegExp) {
  const { x, y, width, height } = (await getControl(page, name).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragTask(page: Page, title: string, targetY: number) {
  const { x, y } = await getCenter(page, `Options for ${title}`);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, targetY, { steps: 10 });
  await expect(page.getByTestId('drop-indicator')).toBeVisible();
}

async function swipe(page: Page, { x, y }: { x: number; y: number }, distanceY: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= 10; step += 1) {
    const touchPoints = [{ x, y: y + (distanceY * step) / 10 }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance check 5: a task that starts after Asr moves to Asr–Maghrib', async ({ page }) => {
  await openApp(page, 'planner');
  await getControl(page, /^Dhuhr – Asr, /).click();
  await getControl(page, 'Title', 'textbox').fill('Call Yusuf');
  await getControl(page, 'Clock time', 'radio').click();
  await getControl(page, /^Start time/).click();
  await pickValue(page, '15:00');
  await getControl(page, 'Save').click();

  await expect(page.getByText('Moved to Asr – Maghrib to match its start time.')).toBeVisible();
  await restartApp(page, 'planner');
  await expectTitles(page, 'Asr – Maghrib', ['Call Yusuf']);
  await expectTitles(page, 'Dhuhr – Asr', []);
});

test('adds one task on Today after a double tap on Save, and keeps it', async ({ page }) => {
  await openApp(page);
  await getControl(page, 'Add the first task').click();
  await getControl(page, 'Title', 'textbox').fill('<b>قراءة</b> 📖');
  await getControl(page, 'Save').dblclick();
  await restartApp(page);
  await expectTitles(page, 'Dhuhr – Asr', ['<b>قراءة</b> 📖']);
});

test('drags a timed task between two untimed ones and clears its start time', async ({ page }) => {
  await openWeek(page);
  await dragTask(page, 'Lunch with Mum', (await getCenter(page, 'Options for Short nap')).y + 20);
  await page.mouse.up();

  await expect(page.getByText('Moved to Asr – Maghrib. Its start time was cleared.')).toBeVisible();
  await restartApp(page, 'planner');
  await expectTitles(page, 'Asr – Maghrib', ['Short nap', 'Lunch with Mum', 'Pick up groceries']);
  await expect(getControl(page, 'Lunch with Mum, 30 min · Family')).toBeVisible();
});

test('reorders untimed tasks by dragging, without opening the menu', async ({ page }) => {
  await openWeek(page);
  await dragTask(
    page,
    'Pick up groceries',
    (await getCenter(page, 'Options for Short nap')).y - 20,
  );
  await page.mouse.up();

  await expectTitles(page, 'Asr – Maghrib', ['Pick up groceries', 'Short nap']);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await restartApp(page, 'planner');
  await expectTitles(page, 'Asr – Maghrib', ['Pick up groceries', 'Short nap']);
});

test('keeps a timed task in time order when it is dragged within its interval', async ({
  page,
}) => {
  await openWeek(page);
  const { y } = await getCenter(page, 'Options for Finish the quarterly report');
  await dragTask(page, 'Lunch with Mum', y + 10);
  await page.mouse.up();

  await expect(page.getByText('Tasks with a start time stay in time order.')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectTitles(page, 'Dhuhr – Asr', ['Lunch with Mum', 'Finish the quarterly report']);
});

test('auto-scrolls while a task is held at the top edge', async ({ page }) => {
  await openWeek(page);
  await dragTask(page, 'Short nap', 100);
  await expect(getControl(page, /^Fajr – Sunrise, /)).toBeInViewport({ ratio: 0.9 });
  await page.mouse.up();
  await expectTitles(page, 'Fajr – Sunrise', ['Read Quran', 'Short nap']);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a swipe on a card scrolls the day', async ({ page }) => {
    await openWeek(page);
    await swipe(page, await getCenter(page, /^Lunch with Mum, /), 300);
    await expect(getControl(page, /^Fajr – Sunrise, /)).toBeInViewport();
    await expectTitles(page, 'Dhuhr – Asr', ['Lunch with Mum', 'Finish the quarterly report']);
  });

  test('a swipe on a handle drags the task', async ({ page }) => {
    await openWeek(page);
    await swipe(page, await getCenter(page, 'Options for Short nap'), 80);
    await expectTitles(page, 'Asr – Maghrib', ['Pick up groceries', 'Short nap']);
  });
});

test('copies a day across a month boundary', async ({ page }) => {
  await openApp(page, 'planner', { sample: 'week', now: '2027-01-31T13:13:00Z' });
  await getControl(page, 'Copy this day to another date').click();
  await pickValue(page, '2027-02-01');
  await expect(page.getByText('7 tasks copied to Mon 1 Feb.')).toBeVisible();

  await restartApp(page, 'planner?date=2027-02-01');
  await expectTitles(page, 'Fajr – Sunrise', ['Read Quran']);
  await expectTitles(page, 'Dhuhr – Asr', ['Lunch with Mum', 'Finish the quarterly report']);
});

test('edits a recurring task for one day only', async ({ page }) => {
  await openApp(page, 'planner?date=2027-01-13', { sample: 'week' });
  await getControl(page, /^Read Quran, /).click();
  await getControl(page, 'Title', 'textbox').fill('Revise Surah Yasin');
  await getControl(page, 'Save').click();
  await getControl(page, 'Only this day').click();
  await expectTitles(page, 'Fajr – Sunrise', ['Revise Surah Yasin']);

  await restartApp(page, 'planner?date=2027-01-13');
  await expectTitles(page, 'Fajr – Sunrise', ['Revise Surah Yasin']);
  await getControl(page, 'Thursday 14 January 2027', 'radio').click();
  await expectTitles(page, 'Fajr – Sunrise', ['Read Quran']);
});

test('renders every task of a day with 100 and opens at the current interval', async ({ page }) => {
  await openApp(page, 'planner', { sample: 'week', tasks: '92' });
  await expect(page.getByRole('checkbox')).toHaveCount(100);
  await expect(getControl(page, /^Dhuhr – Asr, /)).toBeInViewport();
});
