import type { SyncSummary } from '../../services/sync/syncSummary';
import { formatCount } from '../../utils/formatText';

/** Says how many changes exist only on this phone; null if there are none. */
export function describeLocalChanges(summary: SyncSummary | undefined): string | null {
  const changeCount = summary ? summary.itemCount + summary.conflicts.length : 0;
  return changeCount > 0 ? `${formatCount(changeCount, 'change')} not uploaded` : null;
}
