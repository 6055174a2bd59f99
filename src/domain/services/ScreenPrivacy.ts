export interface ScreenPrivacy {
  /** While enabled, the app switcher does not show the app's content. */
  setEnabled(isEnabled: boolean): void;
}
