import type { AdService } from './ad-service';
import type { AppLifecycle } from './app-lifecycle';
import type { AppSwitcherCover } from './app-switcher-cover';
import type { Authenticator } from './authenticator';
import type { BillingService } from './billing-service';
import type { Database } from './database';
import type { FileStore } from './file-store';
import type { KeyValueStore } from './key-value-store';
import type { LocalAI } from './local-ai';
import type { PdfRenderer } from './pdf-renderer';
import type { RecordingServices } from './recording-services';
import type { ScanServices } from './scan-services';
import type { SyncServices } from './sync-services';
import type { SystemAppearance } from './system-appearance';
import type { SystemSettings } from './system-settings';
import type { TransferServices } from './transfer-services';

/** Everything that needs a phone. An entry point creates it and hands it to `<App>`. */
export interface Services extends RecordingServices, ScanServices, SyncServices, TransferServices {
  /** Opens the library's database, and excludes the library from OS backups. */
  openDatabase(): Promise<Database>;
  /** Returns a random version 4 UUID. */
  createId(): string;
  /** The version that the stores show, such as `1.0.0`. */
  appVersion: string;
  appLifecycle: AppLifecycle;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  localAI: LocalAI;
  authenticator: Authenticator;
  appSwitcherCover: AppSwitcherCover;
  ads: AdService;
  billing: BillingService;
  pdfRenderer: PdfRenderer;
  systemAppearance: SystemAppearance;
  systemSettings: SystemSettings;
}
