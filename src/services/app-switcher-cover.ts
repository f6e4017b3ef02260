/** Hides the app's preview in the app switcher: blurred on iOS, blank on Android. */
export interface AppSwitcherCover {
  setEnabled(isEnabled: boolean): Promise<void>;
}
