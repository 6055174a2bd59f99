import { requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { loadWidgetTimeline, type WidgetTestOptions } from '../../../../test/loadWidgetTimeline';
import { WIDGET_PALETTES } from '../../../core/widgets/widgetThemes';
import type { WidgetName } from '../../../core/widgets/WidgetViewModel';
import { updateAndroidWidgets } from '../updateAndroidWidgets';
import { joinTexts, LAYOUT_CASES, SIX_TASKS } from './layoutCases';

jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  requestWidgetUpdate: jest.fn(),
}));

/** Returns the tree that the library sends to its native renderer. */
async function renderWidget(name: WidgetName, options: WidgetTestOptions = {}, height = 160) {
  const { mock } = jest.mocked(requestWidgetUpdate).mockClear();
  await updateAndroidWidgets(await loadWidgetTimeline(options));
  const [request] = mock.calls.find(([{ widgetName }]) => widgetName === name)!;
  return buildWidgetTree(request.renderWidget({ height } as WidgetInfo) as React.JSX.Element);
}

it.each(LAYOUT_CASES)('renders %s', async (_title, name, options, expectedText) => {
  expect(joinTexts(await renderWidget(name, options))).toBe(expectedText);
});

it('shows more tasks in a taller widget', async () => {
  expect(joinTexts(await renderWidget('IntervalTasks', { tasks: SIX_TASKS }, 300))).toMatch(
    /Task 6$/,
  );
});

it('drops the large time from a short times widget', async () => {
  expect(joinTexts(await renderWidget('PrayerTimes', {}, 110))).toMatch(
    /^Asr\|3 Sha’ban 1448\|Fajr/,
  );
});

it.each([
  ['NextPrayer', 'bayn://'],
  ['PrayerTimes', 'bayn://'],
  ['IntervalTasks', 'bayn://planner'],
] as const)('links %s to %s', async (name, uri) => {
  expect((await renderWidget(name)).props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri },
  });
});

it('draws the theme’s gradient', async () => {
  const { gradientStart, gradientEnd } = WIDGET_PALETTES.night;
  const { props } = await renderWidget('NextPrayer', { settings: { widgetTheme: 'night' } });
  expect(props).toMatchObject({ backgroundGradient: { from: gradientStart, to: gradientEnd } });
});
