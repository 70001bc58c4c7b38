import type { Device } from '@bargemark/mobile/core/device/device';
import { sqliteDriver } from '@bargemark/mobile/core/device/expo/sqliteDriver';
import axios from 'axios';

import { createFakeDevice } from '../fakes/createFakeDevice';

import { browserDocumentPicker, browserPdfPrinter, browserShareSheet } from './browserDocuments';
import { browserPhotoStorage } from './browserPhotoStorage';
import { browserConnectivity, browserLifecycle, createBrowserStorage } from './browserSystem';
import { drawnPhotoPicker } from './drawnPhotoPicker';

export function createBrowserDevice(): Device {
  return createFakeDevice({
    // metro.config.js forwards this path to EXPO_PUBLIC_API_URL.
    axios: axios.create({ baseURL: '/api' }),
    sqlite: sqliteDriver,
    secureStorage: createBrowserStorage('secure'),
    flagStorage: createBrowserStorage('flags'),
    connectivity: browserConnectivity,
    lifecycle: browserLifecycle,
    crashReporter: {
      reportError: (error) => console.error(error),
      recordNavigation: () => undefined,
    },
    photoStorage: browserPhotoStorage,
    photoPicker: drawnPhotoPicker,
    documentPicker: browserDocumentPicker,
    clipboard: { readText: () => navigator.clipboard.readText() },
    pdfPrinter: browserPdfPrinter,
    shareSheet: browserShareSheet,
  });
}
