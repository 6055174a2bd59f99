import { StorageError } from './StorageError';

/** Half of the size at which AsyncStorage on Android can no longer read a value. */
export const MAX_VALUE_BYTES = 1_000_000;

/** Returns null for an empty list, whose key is removed. Throws above `MAX_VALUE_BYTES`. */
export function serializeValue(cacheKey: string, value: unknown): string | null {
  if (Array.isArray(value) && value.length === 0) return null;
  const text = JSON.stringify(value);
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new StorageError(
      'VALUE_TOO_LARGE',
      `${cacheKey} has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`,
    );
  }
  return text;
}
