import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { App } from './App';
import { registerBackgroundSync } from './core/device/expo/backgroundSync';
import { createExpoDevice } from './core/device/expo/createExpoDevice';
import { createAppServices, runBackgroundSync } from './services/appServices';

const device = createExpoDevice();
const { crashReporter } = device;
// The screens and the background task share these services, and so one database connection.
const services = createAppServices(device);

SplashScreen.preventAutoHideAsync().catch(crashReporter.reportError);
registerBackgroundSync(() => runBackgroundSync(services), crashReporter).catch(
  crashReporter.reportError,
);

function Root(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(Root);
