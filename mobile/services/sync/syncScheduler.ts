import { createStore, type StoreApi } from 'zustand/vanilla';

import { clearNextAttemptTimes, listOutboxEntries } from '../../core/database/outbox';
import type { Unsubscribe } from '../../core/device/system';
import { isTransientError, NetworkError } from '../../core/http/errors';
import type { SyncContext } from '../memberContext';

import { pullChanges } from './pull';
import { findDueEntry, pushDueItems } from './push';
import { getRemainingDelayMs } from './retrySchedule';
import { filterSendableEntries } from './sendOrder';

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last sync did not finish: no response, or an error on the server or the device. */
  failure: 'offline' | 'error' | null;
  /** The surveys received so far by a pull of several pages; null at other times. */
  pulledSurveyCount: number | null;
}

/** Runs one sync at a time. Its promises resolve when it is idle again, and never reject. */
export interface SyncScheduler {
  statusStore: StoreApi<SyncStatus>;
  /** Pushes the items whose retry delay has passed, then pulls. */
  syncDueItems: () => Promise<void>;
  /** Pushes every waiting item, whatever its retry delay, then pulls. */
  syncAllItems: () => Promise<void>;
  stop: () => Promise<void>;
}

export function createSyncScheduler(context: SyncContext): SyncScheduler {
  const { database, device } = context;
  const statusStore = createStore<SyncStatus>(() => ({
    isSyncing: false,
    failure: null,
    pulledSurveyCount: null,
  }));
  let requestedScope: 'due' | 'all' | null = null;
  let activeLoop: Promise<void> | null = null;
  let cancelRetryTimer: Unsubscribe | null = null;
  let isStopped = false;

  async function scheduleRetry(): Promise<void> {
    const entries = filterSendableEntries(await database.read(listOutboxEntries));
    const nowMs = device.clock.getCurrentTime().getTime();
    const delaysMs = entries
      .map((entry) => getRemainingDelayMs(entry.nextAttemptAt, nowMs))
      .filter((delayMs) => delayMs > 0);

    cancelRetryTimer?.();
    if (delaysMs.length === 0) return;
    cancelRetryTimer = device.clock.startTimer(
      () => void requestSync('due'),
      Math.min(...delaysMs),
    );
  }

  async function runSync(scope: 'due' | 'all'): Promise<void> {
    if (scope === 'all') await database.write(clearNextAttemptTimes);
    await pushDueItems(context, () => statusStore.setState({ failure: null }));
    await scheduleRetry();
    await pullChanges(context, (pulledSurveyCount) =>
      statusStore.setState({ pulledSurveyCount, failure: null }),
    );
    // The connection works, so items behind a failed one and uploads that the pull queued go now.
    if (await findDueEntry(context)) requestedScope ??= 'due';
  }

  async function runRequestedSyncs(): Promise<void> {
    statusStore.setState({ isSyncing: true });
    while (requestedScope && !isStopped) {
      const scope = requestedScope;
      requestedScope = null;
      try {
        await runSync(scope);
        statusStore.setState({ failure: null });
      } catch (error) {
        if (!isTransientError(error)) device.crashReporter.reportError(error);
        statusStore.setState({ failure: error instanceof NetworkError ? 'offline' : 'error' });
      }
    }
    activeLoop = null;
    statusStore.setState({ isSyncing: false, pulledSurveyCount: null });
  }

  async function requestSync(scope: 'due' | 'all'): Promise<void> {
    if (isStopped) return;
    if (requestedScope !== 'all') requestedScope = scope;
    activeLoop ??= runRequestedSyncs();
    await activeLoop;
  }

  return {
    statusStore,
    syncDueItems: () => requestSync('due'),
    syncAllItems: () => requestSync('all'),
    stop: async () => {
      isStopped = true;
      await activeLoop;
      cancelRetryTimer?.();
    },
  };
}
