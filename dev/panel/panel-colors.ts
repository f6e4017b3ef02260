/** The panel renders outside the app's theme provider, and is always dark. */
export const PANEL_COLORS = {
  desktop: '#2B313C',
  background: '#12151A',
  control: '#2B313C',
  text: '#E9EDF3',
  secondaryText: '#98A1B0',
  error: '#FB7185',
} as const;
