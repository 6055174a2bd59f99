import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from '../domain/services/IdGenerator';

export function createNativeIdGenerator(): IdGenerator {
  return { createId: () => randomUUID() };
}
