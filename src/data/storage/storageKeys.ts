import type { Collection } from './Collection';

export const SLOTS = ['a', 'b'] as const;
export type Slot = (typeof SLOTS)[number];

export const KEY_PREFIX = 'bayn/';
export const METADATA_KEY = `${KEY_PREFIX}metadata`;
export const DEVICE_KEY_PREFIX = `${KEY_PREFIX}device/`;
export const RECOVERY_KEY_PREFIX = `${KEY_PREFIX}recovery/`;

type KeyedCollection = Pick<Collection<unknown>, 'name' | 'isDeviceOnly'>;

/** Identifies a value in the repository's cache, whichever slot is active. */
export function getCacheKey(collection: KeyedCollection, partition: string): string {
  return `${collection.name}/${partition}`;
}

export function getSlotPrefix(slot: Slot): string {
  return `${KEY_PREFIX}${slot}/`;
}

export function getStorageKey(slot: Slot, collection: KeyedCollection, partition: string): string {
  const prefix = collection.isDeviceOnly ? DEVICE_KEY_PREFIX : getSlotPrefix(slot);
  return `${prefix}${getCacheKey(collection, partition)}`;
}
