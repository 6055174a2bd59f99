import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native provides these on a phone, but its Jest preset does not.
globalThis.requestIdleCallback = jest.fn();
globalThis.cancelIdleCallback = jest.fn();
