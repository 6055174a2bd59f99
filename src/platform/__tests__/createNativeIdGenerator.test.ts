import { createNativeIdGenerator } from '../createNativeIdGenerator';

jest.mock('expo-crypto', () => ({ randomUUID: () => '3b241101-e2bb-4255-8caf-4136c566a962' }));

it('returns the UUID from expo-crypto', () => {
  expect(createNativeIdGenerator().createId()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});
