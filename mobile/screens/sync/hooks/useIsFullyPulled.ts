import { useSyncSummary } from '../../../hooks/useSyncSummary';

/** Returns false during a full pull, when the server's side of a problem may be missing here. */
export function useIsFullyPulled(): boolean {
  return useSyncSummary()?.lastSyncedAt !== null;
}
