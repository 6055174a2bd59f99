import type { Notification, Trigger } from 'react-native-notify-kit';

/** Returns a module with the library's own enums and validators, and mocked native calls. */
export function createNotifeeMock() {
  const library = jest.requireActual('react-native-notify-kit/jest-mock');
  const distDirectory = require.resolve('react-native-notify-kit').replace(/index\.js$/, '');
  const validateNotification = jest.requireActual(
    `${distDirectory}validators/validateNotification`,
  ).default;
  const validateTrigger = jest.requireActual(`${distDirectory}validators/validateTrigger`).default;
  const triggers = new Map<string | undefined, { notification: Notification; trigger: Trigger }>();
  return {
    ...library,
    __esModule: true,
    default: {
      ...library.default,
      createTriggerNotification: jest.fn(async (notification: Notification, trigger: Trigger) => {
        triggers.set(notification.id, {
          notification: validateNotification(notification),
          trigger: validateTrigger(trigger),
        });
      }),
      getTriggerNotifications: jest.fn(async () => [...triggers.values()]),
      cancelTriggerNotifications: jest.fn(async (ids: string[]) =>
        ids.forEach((id) => triggers.delete(id)),
      ),
      cancelAllNotifications: jest.fn(async () => triggers.clear()),
    },
  };
}
