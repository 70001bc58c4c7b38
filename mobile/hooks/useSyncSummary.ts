import { getSyncSummary, type SyncSummary } from '../services/sync/syncSummary';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useSyncSummary(): SyncSummary | undefined {
  return useDatabaseQuery(['syncSummary'], getSyncSummary).data;
}
