import type { Device } from '../device/device';

const SESSION_KEY = 'session';
const INSTALL_MARKER_KEY = 'installMarker';

type SessionStorages = Pick<Device, 'secureStorage' | 'flagStorage'>;

export interface StoredSession {
  memberId: string;
  accessToken: string;
  refreshToken: string;
}

/** Resolves to null if nobody is signed in. Rejects if a storage is unreadable. */
export async function readStoredSession({
  secureStorage,
  flagStorage,
}: SessionStorages): Promise<StoredSession | null> {
  // The iOS keychain survives a reinstall; the marker and the member's database do not.
  if ((await flagStorage.getItem(INSTALL_MARKER_KEY)) === null) return null;

  const json = await secureStorage.getItem(SESSION_KEY);
  return json === null ? null : (JSON.parse(json) as StoredSession);
}

export async function writeStoredSession(
  { secureStorage, flagStorage }: SessionStorages,
  session: StoredSession,
): Promise<void> {
  await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  await flagStorage.setItem(INSTALL_MARKER_KEY, 'true');
}

export async function deleteStoredSession({ secureStorage }: SessionStorages): Promise<void> {
  await secureStorage.removeItem(SESSION_KEY);
}
