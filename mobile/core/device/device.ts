import type { AxiosInstance } from 'axios';

import type { Clipboard, DocumentPicker, PdfPrinter, ShareSheet } from './documents';
import type { LocationProvider } from './location';
import type { PhotoPicker, PhotoStorage } from './photos';
import type { PushGateway } from './pushGateway';
import type { KeyValueStorage, SqliteDriver } from './storage';
import type {
  AppLifecycle,
  Clock,
  Connectivity,
  CrashReporter,
  Cryptography,
  Haptics,
} from './system';

/** Everything that the app needs from the platform. An entry point builds it and hands it in. */
export interface Device {
  /** Has the API's address as its `baseURL`. */
  axios: AxiosInstance;
  sqlite: SqliteDriver;
  secureStorage: KeyValueStorage;
  /** Small flags. Unlike `secureStorage` on iOS, it does not survive a reinstall. */
  flagStorage: KeyValueStorage;
  clock: Clock;
  cryptography: Cryptography;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  haptics: Haptics;
  crashReporter: CrashReporter;
  photoStorage: PhotoStorage;
  photoPicker: PhotoPicker;
  location: LocationProvider;
  documentPicker: DocumentPicker;
  clipboard: Clipboard;
  pdfPrinter: PdfPrinter;
  shareSheet: ShareSheet;
  pushGateway: PushGateway;
}
