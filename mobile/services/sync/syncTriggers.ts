import type { Unsubscribe } from '../../core/device/system';
import type { MemberContext } from '../memberContext';

const POLL_INTERVAL_MS = 30_000;

/** Syncs at once, on reconnecting, on returning to the foreground, and periodically while there. */
export function startSyncTriggers({ device, sync }: MemberContext): Unsubscribe {
  let cancelPoll: Unsubscribe | null = null;

  function schedulePoll(): void {
    cancelPoll = device.clock.startTimer(() => {
      void sync.syncDueItems();
      schedulePoll();
    }, POLL_INTERVAL_MS);
  }

  function handleLifecycleChange(isForeground: boolean): void {
    cancelPoll?.();
    if (!isForeground) return;
    void sync.syncAllItems();
    schedulePoll();
  }

  // The hint can be wrong, so the offline banner follows the outcome of a real request.
  function handleConnectivityChange(isOnline: boolean): void {
    void (isOnline ? sync.syncAllItems() : sync.syncDueItems());
  }

  const unsubscribeLifecycle = device.lifecycle.onChange(handleLifecycleChange);
  const unsubscribeConnectivity = device.connectivity.onChange(handleConnectivityChange);
  handleLifecycleChange(true);

  return () => {
    cancelPoll?.();
    unsubscribeLifecycle();
    unsubscribeConnectivity();
  };
}
