import type {
  AppLifecycle,
  Connectivity,
  CrashReporter,
  Haptics,
} from '@bargemark/mobile/core/device/system';

import { createEmitter } from './createEmitter';

export interface FakeConnectivity extends Connectivity {
  isOnline: boolean;
  /** Changes only what the app is told. Requests still reach the server. */
  setOnline: (isOnline: boolean) => void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const emitter = createEmitter<boolean>();
  const connectivity: FakeConnectivity = {
    isOnline: true,
    setOnline: (isOnline) => {
      connectivity.isOnline = isOnline;
      emitter.emit(isOnline);
    },
    onChange: (handler) => {
      // NetInfo also gives a new listener the current state.
      handler(connectivity.isOnline);
      return emitter.subscribe(handler);
    },
  };
  return connectivity;
}

export interface FakeLifecycle extends AppLifecycle {
  isSplashScreenVisible: boolean;
  settingsOpenCount: number;
  setForeground: (isForeground: boolean) => void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const emitter = createEmitter<boolean>();
  const lifecycle: FakeLifecycle = {
    isSplashScreenVisible: true,
    settingsOpenCount: 0,
    setForeground: emitter.emit,
    onChange: emitter.subscribe,
    hideSplashScreen: () => {
      lifecycle.isSplashScreenVisible = false;
    },
    openSystemSettings: () => {
      lifecycle.settingsOpenCount += 1;
      return Promise.resolve();
    },
  };
  return lifecycle;
}

export interface FakeHaptics extends Haptics {
  playedKinds: string[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedKinds: string[] = [];
  return {
    playedKinds,
    playFeedback: (kind) => {
      playedKinds.push(kind);
    },
  };
}

export interface FakeCrashReporter extends CrashReporter {
  reportedErrors: unknown[];
  routeNames: string[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reportedErrors: unknown[] = [];
  const routeNames: string[] = [];
  return {
    reportedErrors,
    routeNames,
    reportError: (error) => {
      reportedErrors.push(error);
    },
    recordNavigation: (routeName) => {
      routeNames.push(routeName);
    },
  };
}
