export interface SystemSettings {
  /** Opens this app's page in the operating system's settings. */
  openAppSettings(): Promise<void>;
}
