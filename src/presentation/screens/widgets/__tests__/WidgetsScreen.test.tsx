import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createTestTask } from '../../../../../test/plannerFixtures';
import { press, renderApp } from '../../../../../test/renderApp';
import { WIDGET_PALETTES } from '../../../../core/widgets/widgetThemes';
import { taskCollection } from '../../../../data/collections/planner';
import { settingsDocument } from '../../../../data/collections/settings';
import { saveRecord } from '../../../../data/storage/records';
import { completeOnboarding } from '../../../../domain/settings/completeOnboarding';
import { updateSettings } from '../../../../domain/settings/updateSettings';

describe('settings', () => {
  it('previews the three widgets with the user’s data', async () => {
    await renderApp({
      path: 'widgets',
      seed: (writer) => writer.addRecords(taskCollection, [createTestTask('Write report')]),
    });
    expect((await screen.findAllByRole('img')).map(({ props }) => props['aria-label'])).toEqual([
      expect.stringContaining('3 Sha’ban 1448, Fajr 06:01, Sunrise 08:03'),
      'Dhuhr – Asr, Until 13:57, Write report',
      'Next prayer: Asr 13:57, Then Maghrib 16:14',
    ]);
  });

  it('previews Set location if there is no location', async () => {
    await renderApp({ path: 'widgets', settings: { latitude: null, longitude: null } });
    expect(await screen.findAllByRole('img', { name: /^Set location/ })).toHaveLength(3);
  });

  it('selects Garden if the stored theme needs supporter', async () => {
    await renderApp({ path: 'widgets', settings: { widgetTheme: 'ocean' } });
    expect(await screen.findByRole('radio', { name: 'Garden' })).toBeChecked();
  });

  it('keeps the chosen theme in the preview once it is saved', async () => {
    const { repository } = (await renderApp({ path: 'widgets' })).services;
    await press('Night', 'radio');
    await waitFor(async () =>
      expect((await repository.load(settingsDocument)).widgetTheme).toBe('night'),
    );
    expect(screen.getByRole('radio', { name: 'Night' })).toBeChecked();
    expect(screen.getByRole('img', { name: /^Dhuhr – Asr/ })).toHaveStyle({
      backgroundColor: WIDGET_PALETTES.night.gradientStart,
    });
  });

  it('sends the chosen theme to the widgets', async () => {
    const { widgetUpdater } = (await renderApp({ path: 'widgets' })).services;
    await press('Night', 'radio');
    await waitFor(
      () =>
        expect(widgetUpdater.timeline?.[0].viewModels.NextPrayer.palette).toEqual(
          WIDGET_PALETTES.night,
        ),
      { timeout: 30_000 },
    );
  });
});

describe('synchronization', () => {
  const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(5000));

  async function renderIdleApp() {
    const { services } = await renderApp({ path: 'support' });
    await advanceTimers();
    services.widgetUpdater.updateCount = 0;
    return services;
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('updates after the first paint, and not before', async () => {
    const { widgetUpdater } = (await renderApp({ path: 'support' })).services;
    expect(widgetUpdater.updateCount).toBe(0);
    await advanceTimers();
    expect(widgetUpdater.updateCount).toBe(1);
  });

  it('merges a series of changes into one update', async () => {
    const services = await renderIdleApp();
    await act(() => saveRecord(services.repository, taskCollection, createTestTask('Call')));
    await act(() => updateSettings(services, { hijriAdjust: 1 }));
    await advanceTimers();
    expect(services.widgetUpdater.updateCount).toBe(1);
    expect(services.widgetUpdater.timeline?.[0].viewModels).toMatchObject({
      PrayerTimes: { caption: '4 Sha’ban 1448' },
      IntervalTasks: { tasks: [{ title: 'Call' }] },
    });
  });

  it('ignores a change to data that no widget shows', async () => {
    const services = await renderIdleApp();
    await act(() => completeOnboarding(services));
    await advanceTimers();
    expect(services.widgetUpdater.updateCount).toBe(0);
  });

  it('follows a change of the device’s clock format', async () => {
    const { deviceLocale, widgetUpdater } = await renderIdleApp();
    await act(() => deviceLocale.setPreferences({ uses24HourClock: false }));
    await advanceTimers();
    expect(widgetUpdater.timeline?.[0].viewModels.NextPrayer.headline).toBe('1:57');
  });

  it('updates at once when the app goes to the background', async () => {
    const { mock } = jest.mocked(AppState.addEventListener).mockClear();
    const { widgetUpdater } = await renderIdleApp();
    await act(async () => {
      mock.calls.forEach(([type, listener]) => type === 'change' && listener('background'));
      await jest.advanceTimersByTimeAsync(0);
    });
    expect(widgetUpdater.updateCount).toBe(1);
  });
});
