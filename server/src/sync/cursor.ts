import { DomainError, type SyncPage } from '@bargemark/domain';

const CURSOR_PATTERN = /^([0-9a-f-]{36})_([0-9a-f-]{36})_(\d{1,9})_(\d{1,15})$/;

export interface Cursor {
  syncEpoch: string;
  memberId: string;
  accessVersion: number;
  /** The phone holds every visible change up to and including this value. */
  sequence: number;
}

interface PageStart extends Pick<SyncPage, 'requiresReset' | 'isRestored'> {
  /** The page holds changes with a sequence value above this one. */
  after: number;
}

export function formatCursor({ syncEpoch, memberId, accessVersion, sequence }: Cursor): string {
  return [syncEpoch, memberId, accessVersion, sequence].join('_');
}

/** Returns null for the first call, which has no `since`. */
export function parseCursor(since: unknown): Cursor | null {
  if (since === undefined) return null;
  const match = typeof since === 'string' ? CURSOR_PATTERN.exec(since) : null;
  if (!match) throw new DomainError('invalid_request', 'since is not a cursor from GET /sync');

  const [, syncEpoch = '', memberId = '', accessVersion, sequence] = match;
  return { syncEpoch, memberId, accessVersion: Number(accessVersion), sequence: Number(sequence) };
}

/** Compares the phone's `cursor` with the member's `latest` one (sync rules 15 and 16). */
export function resolvePageStart(cursor: Cursor | null, latest: Cursor): PageStart {
  if (!cursor) return { after: 0, requiresReset: false, isRestored: false };

  const isOwnCursor = cursor.memberId === latest.memberId;
  // A cursor ahead of the database reveals a restore even if the epoch was not changed.
  const isRestored =
    isOwnCursor && (cursor.syncEpoch !== latest.syncEpoch || cursor.sequence > latest.sequence);
  const requiresReset = !isOwnCursor || isRestored || cursor.accessVersion !== latest.accessVersion;
  return { after: requiresReset ? 0 : cursor.sequence, requiresReset, isRestored };
}
