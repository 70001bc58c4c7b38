export type Unsubscribe = () => void;

export interface Clock {
  getCurrentTime: () => Date;
  /** Calls `callback` once after `delayMs`, unless the returned function is called first. */
  startTimer: (callback: () => void, delayMs: number) => Unsubscribe;
}

export interface Cryptography {
  createId: () => string;
  /** Resolves to lowercase hexadecimal. */
  calculateSha256: (bytes: Uint8Array) => Promise<string>;
}

export interface Connectivity {
  /** Reports whether the server appears reachable. It is a hint and can be wrong. */
  onChange: (handler: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppLifecycle {
  onChange: (handler: (isForeground: boolean) => void) => Unsubscribe;
  hideSplashScreen: () => void;
  /** Opens this app's page in the system settings, where permissions are granted. */
  openSystemSettings: () => Promise<void>;
}

export interface Haptics {
  playFeedback: (kind: 'selection' | 'success' | 'warning') => void;
}

export interface CrashReporter {
  reportError: (error: unknown) => void;
  /** Records a breadcrumb with `routeName` alone, without the route's parameters. */
  recordNavigation: (routeName: string) => void;
}
