import type { Device } from '../core/device/device';
import { createHttpClient, type HttpClient } from '../core/http/httpClient';

import { watchPendingDeletion } from './account/deleteAccount';
import { createSessionManager, type SessionManager } from './session/sessionManager';

export interface AppServices {
  device: Device;
  /** Sends no access token. */
  publicHttp: HttpClient;
  session: SessionManager;
}

export function createAppServices(device: Device): AppServices {
  const publicHttp = createHttpClient(device.axios, device.clock);
  const session = createSessionManager(device, publicHttp);
  watchPendingDeletion(session, device);
  return { device, publicHttp, session };
}

/** Syncs for the signed-in member, whether or not a screen is open. */
export async function runBackgroundSync({ session }: AppServices): Promise<void> {
  await session.restoreSession();
  const state = session.store.getState();
  if (state.status === 'signedIn') await state.context.sync.syncDueItems();
}
