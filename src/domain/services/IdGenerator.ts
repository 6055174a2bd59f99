export interface IdGenerator {
  /** Returns a version 4 UUID. */
  createId(): string;
}
