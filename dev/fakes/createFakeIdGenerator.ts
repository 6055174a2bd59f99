import type { IdGenerator } from '../../src/domain/services/IdGenerator';

export function createFakeIdGenerator(): IdGenerator {
  return { createId: () => crypto.randomUUID() };
}
