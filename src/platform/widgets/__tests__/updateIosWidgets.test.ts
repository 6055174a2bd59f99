import { getLocales, type Locale } from 'expo-localization';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import { runInNewContext } from 'node:vm';

import { loadWidgetTimeline, type WidgetTestOptions } from '../../../../test/loadWidgetTimeline';
import { WIDGET_PALETTES } from '../../../core/widgets/widgetThemes';
import type { WidgetName } from '../../../core/widgets/WidgetViewModel';
import { updateIosWidgets } from '../updateIosWidgets';
import { joinTexts, LAYOUT_CASES, SIX_TASKS } from './layoutCases';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));
// The substitutions with which expo-widgets bundles @expo/ui for the widget extension.
jest.mock('expo', () => require('../../../../node_modules/expo-widgets/bundle/expo-stub'));
jest.mock('react-native', () =>
  require('../../../../node_modules/expo-widgets/bundle/react-native-stub'),
);
jest.mock('react-native/Libraries/Components/TextInput/TextInputState', () => ({}));
jest.mock('react', () => require('../../../../node_modules/expo-widgets/bundle/react-stub'));
jest.mock('react-native-css-interop/jsx-runtime', () => require('react/jsx-runtime'));
jest.mock('react/jsx-runtime', () =>
  require('../../../../node_modules/expo-widgets/bundle/jsx-runtime-stub'),
);

const IOS_17_ENVIRONMENT: Partial<WidgetEnvironment> = {
  widgetFamily: 'systemMedium',
  widgetRenderingMode: 'fullColor',
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};

const extensionGlobals = {
  ...require('../../../../node_modules/expo-widgets/bundle/jsx-runtime-stub'),
  ...require('../../../../node_modules/expo-widgets/bundle/ui-globals.ts'),
};

/** Calls each component until only native views remain. */
function resolveComponents(node: unknown): unknown {
  if (Array.isArray(node)) return node.map(resolveComponents);
  if (!node || typeof node !== 'object') return node;
  const { type, props } = node as { type: unknown; props: { children?: unknown } };
  if (typeof type === 'function') return resolveComponents(type(props));
  return { type, props: { ...props, children: resolveComponents(props.children) } };
}

async function storeWidget(name: WidgetName, options: WidgetTestOptions = {}) {
  const { mock } = jest.mocked(createWidget).mockClear();
  updateIosWidgets(await loadWidgetTimeline(options));
  const index = mock.calls.findIndex(([widgetName]) => widgetName === name);
  const entries: { date: Date; props: object }[] =
    mock.results[index]!.value.updateTimeline.mock.calls[0][0];
  return { source: mock.calls[index]![1], entries };
}

/** Evaluates the stored source with nothing in scope but the extension's globals. */
async function renderWidget(
  name: WidgetName,
  options?: WidgetTestOptions,
  environment: Partial<WidgetEnvironment> = {},
  entryIndex = 0,
) {
  const { source, entries } = await storeWidget(name, options);
  const renderLayout = runInNewContext(`(${source})`, { ...extensionGlobals });
  const element = renderLayout(entries.at(entryIndex)!.props, {
    ...IOS_17_ENVIRONMENT,
    ...environment,
  });
  return resolveComponents(element) as { props: { modifiers: object[] } };
}

function setSystemLanguage(languageCode: string) {
  jest.mocked(getLocales).mockReturnValue([{ languageCode } as Locale]);
}

beforeEach(() => setSystemLanguage('en'));

it.each(LAYOUT_CASES)('renders %s', async (_title, name, options, expectedText) => {
  expect(joinTexts(await renderWidget(name, options))).toBe(expectedText);
});

it('renders Open Bayn as the last entry', async () => {
  expect(joinTexts(await renderWidget('NextPrayer', {}, {}, -1))).toBe(
    'Open Bayn|to bring this up to date',
  );
});

it('shows more tasks in the large family', async () => {
  const root = await renderWidget(
    'IntervalTasks',
    { tasks: SIX_TASKS },
    { widgetFamily: 'systemLarge' },
  );
  expect(joinTexts(root)).toMatch(/Task 6$/);
});

it('leaves mirroring to SwiftUI if the system is in Arabic too', async () => {
  setSystemLanguage('ar');
  expect(joinTexts(await renderWidget('PrayerTimes', { settings: { language: 'ar' } }))).toMatch(
    /^العصر.*العشاء\|18:09$/,
  );
});

it('links the task widget to the planner', async () => {
  expect((await renderWidget('IntervalTasks')).props.modifiers).toContainEqual({
    $type: 'widgetURL',
    url: 'bayn://planner',
  });
});

it.each([
  ['containerBackground', {}],
  ['background', { widgetContentMargins: undefined }],
])('draws the gradient as a %s with %j', async ($type, environment) => {
  const { gradientStart, gradientEnd } = WIDGET_PALETTES.garden;
  const style = expect.objectContaining({ colors: [gradientStart, gradientEnd] });
  const { modifiers } = (await renderWidget('NextPrayer', {}, environment)).props;
  expect(modifiers).toContainEqual(expect.objectContaining({ $type, style }));
});

it('stores no null or undefined, which a property list rejects', async () => {
  const { entries } = await storeWidget('IntervalTasks', { tasks: SIX_TASKS });
  expect(JSON.stringify(entries, (_key, value) => value ?? null)).not.toContain('null');
});
