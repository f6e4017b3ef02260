/** Colours the views that the OS draws: pickers, the share sheet, menus and the navigation bar. */
export interface SystemAppearance {
  /** `unspecified` follows the phone's own setting. */
  setColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
}
