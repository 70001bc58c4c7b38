import type { Member, SessionResponse } from '@bargemark/domain';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { postSignOut } from '../../api/auth';
import type { Device } from '../../core/device/device';
import type { HttpClient } from '../../core/http/httpClient';
import {
  deleteStoredSession,
  readStoredSession,
  writeStoredSession,
  type StoredSession,
} from '../../core/session/storedSession';
import type { MemberContext } from '../memberContext';

import {
  deleteSyncedData,
  openMemberSession,
  stopMemberSession,
  type MemberSession,
} from './memberSession';

type SessionState =
  | { status: 'loading' }
  /** The keychain or the database could not be read. That is not a sign-out. */
  | { status: 'unreadable' }
  | { status: 'signedOut'; wasRevoked: boolean }
  | { status: 'signedIn'; context: MemberContext };

export interface SessionManager {
  store: StoreApi<SessionState>;
  /** Opens the stored session, if there is one and it is not open yet. Never rejects. */
  restoreSession: () => Promise<void>;
  /** Starts the session in `response`. An open session ends first, as at sign-out. */
  startSession: (response: SessionResponse) => Promise<void>;
  /** Also leaves the `unreadable` state, without deleting any database. */
  signOut: () => Promise<void>;
}

const SIGNED_OUT_STATE: SessionState = { status: 'signedOut', wasRevoked: false };

export function createSessionManager(device: Device, publicHttp: HttpClient): SessionManager {
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  const mutex = new Mutex();
  let session: MemberSession | null = null;

  /** Runs `operation` in the background, unless `storedSession` has ended by then. */
  function runWhileOpen(storedSession: StoredSession, operation: () => Promise<void>): void {
    mutex
      .runExclusive(async () => {
        if (session?.storedSession === storedSession) await operation();
      })
      .catch(device.crashReporter.reportError);
  }

  function openSession(storedSession: StoredSession, member?: Member): Promise<MemberSession> {
    return openMemberSession({
      device,
      publicHttp,
      storedSession,
      member,
      onAccessTokenChange: (accessToken) =>
        runWhileOpen(storedSession, () =>
          writeStoredSession(device, { ...storedSession, accessToken }),
        ),
      onRevoked: (isRestored) =>
        runWhileOpen(storedSession, () =>
          endSession({ status: 'signedOut', wasRevoked: true }, isRestored),
        ),
    });
  }

  function publishSession(openedSession: MemberSession): void {
    session = openedSession;
    store.setState({ status: 'signedIn', context: openedSession.context }, true);
  }

  async function endSession(nextState: SessionState, isRestored = false): Promise<void> {
    if (!session) return;
    const { context, storedSession } = session;

    await deleteStoredSession(device);
    await stopMemberSession(session);
    session = null;
    store.setState(nextState, true);

    // Signing out works offline: the only copy of the token is already deleted.
    postSignOut(publicHttp, storedSession.refreshToken).catch(() => undefined);
    await deleteSyncedData(context, isRestored).catch(device.crashReporter.reportError);
    await context.database.close();
  }

  async function restoreSession(): Promise<void> {
    if (session) return;
    try {
      const storedSession = await readStoredSession(device);
      if (storedSession) publishSession(await openSession(storedSession));
      else if (store.getState().status !== 'signedOut') {
        store.setState(SIGNED_OUT_STATE, true);
      }
    } catch (error) {
      device.crashReporter.reportError(error);
      store.setState({ status: 'unreadable' }, true);
    }
  }

  async function startSession({
    member,
    accessToken,
    refreshToken,
  }: SessionResponse): Promise<void> {
    try {
      await endSession({ status: 'loading' });
      const storedSession = { memberId: member.id, accessToken, refreshToken };
      const openedSession = await openSession(storedSession, member);
      await writeStoredSession(device, storedSession);
      publishSession(openedSession);
    } catch (error) {
      if (!session) store.setState(SIGNED_OUT_STATE, true);
      throw error;
    }
  }

  async function signOut(): Promise<void> {
    if (session) return endSession(SIGNED_OUT_STATE);
    await deleteStoredSession(device).catch(device.crashReporter.reportError);
    store.setState(SIGNED_OUT_STATE, true);
  }

  return {
    store,
    restoreSession: () => mutex.runExclusive(restoreSession),
    startSession: (response) => mutex.runExclusive(() => startSession(response)),
    signOut: () => mutex.runExclusive(signOut),
  };
}
