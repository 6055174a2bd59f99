import { AppRegistry, Platform } from 'react-native';

import { createTestServices } from '../../../test/createTestServices';
import { registerWidgetHandler } from '../registerWidgetHandler';

const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

async function runWidgetTask(widgetAction: string, services = createTestServices()) {
  registerWidgetHandler(services);
  await registerTask.mock.lastCall![1]()({ widgetAction });
  return services;
}

if (Platform.OS === 'android') {
  it.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])(
    'updates widgets and reminders on %s',
    async (widgetAction) => {
      const { widgetUpdater, scheduler } = await runWidgetTask(widgetAction);
      expect([widgetUpdater.updateCount, scheduler.pending.size > 0]).toEqual([1, true]);
    },
  );

  it('does nothing on WIDGET_DELETED', async () => {
    expect((await runWidgetTask('WIDGET_DELETED')).widgetUpdater.updateCount).toBe(0);
  });

  it('still reschedules reminders if the widget update fails', async () => {
    const services = createTestServices();
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(services.widgetUpdater, 'update').mockRejectedValue(new Error('draw failed'));
    expect((await runWidgetTask('WIDGET_UPDATE', services)).scheduler.pending.size).toBeGreaterThan(
      0,
    );
  });
} else {
  it('registers no task on iOS', () => {
    registerWidgetHandler(createTestServices());
    expect(registerTask).not.toHaveBeenCalled();
  });
}
