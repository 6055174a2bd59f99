export interface LayoutDirection {
  /** Whether the running interface is laid out right to left. */
  isRtl(): boolean;
  /** Changes the direction. On a phone this restarts the app, so flush the repository first. */
  setRtl(isRtl: boolean): Promise<void>;
}
