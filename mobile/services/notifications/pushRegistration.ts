import { putPushToken } from '../../api/account';
import type { Unsubscribe } from '../../core/device/system';
import { isTransientError } from '../../core/http/errors';
import type { MemberContext } from '../memberContext';
import type { SyncStatus } from '../sync/syncScheduler';

/**
 * Sends this phone's push token to the server. Each attempt follows a successful sync, because a
 * phone without a connection gets no token, which looks the same as push being unavailable.
 */
export function startPushRegistration({ device, http, sync }: MemberContext): Unsubscribe {
  let isAttemptDue = true;

  async function registerToken(): Promise<void> {
    const pushToken = await device.pushGateway.register();
    if (pushToken !== null) await putPushToken(http, { pushToken });
  }

  function handleSyncStatus({ isSyncing, failure }: SyncStatus): void {
    if (!isAttemptDue || isSyncing || failure) return;
    isAttemptDue = false;
    registerToken().catch((error: unknown) => {
      if (isTransientError(error)) isAttemptDue = true;
      else device.crashReporter.reportError(error);
    });
  }

  handleSyncStatus(sync.statusStore.getState());
  return sync.statusStore.subscribe(handleSyncStatus);
}
