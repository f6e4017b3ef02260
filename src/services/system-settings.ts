export interface SystemSettings {
  /** Opens Sheaf's page in the phone's Settings app, where permissions are granted. */
  openAppSettings(): Promise<void>;
}
