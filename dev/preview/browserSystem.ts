import type { KeyValueStorage } from '@bargemark/mobile/core/device/storage';
import type { AppLifecycle, Connectivity, Unsubscribe } from '@bargemark/mobile/core/device/system';

function addWindowListener(eventNames: string[], listener: () => void): Unsubscribe {
  eventNames.forEach((eventName) => window.addEventListener(eventName, listener));
  return () => eventNames.forEach((eventName) => window.removeEventListener(eventName, listener));
}

export function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(`${prefix}/${key}`)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(`${prefix}/${key}`, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(`${prefix}/${key}`)),
  };
}

export const browserConnectivity: Connectivity = {
  onChange: (handler) => {
    handler(navigator.onLine);
    return addWindowListener(['online', 'offline'], () => handler(navigator.onLine));
  },
};

export const browserLifecycle: AppLifecycle = {
  onChange: (handler) => addWindowListener(['visibilitychange'], () => handler(!document.hidden)),
  hideSplashScreen: () => undefined,
  openSystemSettings: () => Promise.resolve(),
};
