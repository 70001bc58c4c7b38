import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import Constants from 'expo-constants';

import type { BuildSettings } from '../buildSettings';
import type { Device } from '../device';
import { systemClock } from '../systemClock';

import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { cryptography } from './cryptography';
import { documentPicker } from './documentPicker';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { location } from './location';
import { pdfPrinter } from './pdfPrinter';
import { photoPicker } from './photoPicker';
import { photoStorage } from './photoStorage';
import { pushGateway } from './pushGateway';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { sqliteDriver } from './sqliteDriver';

export function createExpoDevice(): Device {
  const settings = Constants.expoConfig?.extra as BuildSettings;
  return {
    crashReporter: createCrashReporter(settings),
    axios: axios.create({ baseURL: settings.apiUrl }),
    connectivity: createConnectivity(settings.apiUrl),
    sqlite: sqliteDriver,
    secureStorage,
    flagStorage: AsyncStorage,
    clock: systemClock,
    cryptography,
    lifecycle,
    haptics,
    photoStorage,
    photoPicker,
    location,
    documentPicker,
    clipboard,
    pdfPrinter,
    shareSheet,
    pushGateway,
  };
}
