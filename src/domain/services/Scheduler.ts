export interface Scheduler {
  /** Shows the system's notification prompt, unless the user has already answered it. */
  requestPermission(): Promise<void>;
}
