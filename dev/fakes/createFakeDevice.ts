import type { Device } from '@bargemark/mobile/core/device/device';
import { systemClock } from '@bargemark/mobile/core/device/systemClock';

import {
  createFakeClipboard,
  createFakeDocumentPicker,
  createFakePdfPrinter,
  createFakeShareSheet,
} from './fakeDocuments';
import type {
  FakeClipboard,
  FakeDocumentPicker,
  FakePdfPrinter,
  FakeShareSheet,
} from './fakeDocuments';
import { createFakeKeyValueStorage, type FakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakePhotoPicker, createFakePhotoStorage } from './fakePhotos';
import type { FakePhotoPicker, FakePhotoStorage } from './fakePhotos';
import { createFakePushGateway, type FakePushGateway } from './fakePushGateway';
import {
  createFakeConnectivity,
  createFakeCrashReporter,
  createFakeHaptics,
  createFakeLifecycle,
} from './fakeSystem';
import type { FakeConnectivity, FakeCrashReporter, FakeHaptics, FakeLifecycle } from './fakeSystem';
import { webCryptography } from './webCryptography';

export interface FakeDevice extends Device {
  secureStorage: FakeKeyValueStorage;
  flagStorage: FakeKeyValueStorage;
  connectivity: FakeConnectivity;
  lifecycle: FakeLifecycle;
  haptics: FakeHaptics;
  crashReporter: FakeCrashReporter;
  photoStorage: FakePhotoStorage;
  photoPicker: FakePhotoPicker;
  location: FakeLocation;
  documentPicker: FakeDocumentPicker;
  clipboard: FakeClipboard;
  pdfPrinter: FakePdfPrinter;
  shareSheet: FakeShareSheet;
  pushGateway: FakePushGateway;
}

type DeviceOverrides = Pick<Device, 'axios' | 'sqlite'> & Partial<Device>;

/** Returns an in-memory device. Each member that is not in `overrides` has controls for tests. */
export function createFakeDevice<Overrides extends DeviceOverrides>(
  overrides: Overrides,
): NoInfer<Omit<FakeDevice, keyof Overrides> & Overrides> {
  const device: FakeDevice = {
    axios: overrides.axios,
    sqlite: overrides.sqlite,
    secureStorage: createFakeKeyValueStorage(),
    flagStorage: createFakeKeyValueStorage(),
    clock: systemClock,
    cryptography: webCryptography,
    connectivity: createFakeConnectivity(),
    lifecycle: createFakeLifecycle(),
    haptics: createFakeHaptics(),
    crashReporter: createFakeCrashReporter(),
    photoStorage: createFakePhotoStorage(),
    photoPicker: createFakePhotoPicker(),
    location: createFakeLocation(),
    documentPicker: createFakeDocumentPicker(),
    clipboard: createFakeClipboard(),
    pdfPrinter: createFakePdfPrinter(),
    shareSheet: createFakeShareSheet(),
    pushGateway: createFakePushGateway(),
  };
  return { ...device, ...overrides };
}
