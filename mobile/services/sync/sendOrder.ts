import type { OutboxEntry } from '../../core/database/outboxTypes';

/**
 * Returns the `entries` that are not refused and wait for no earlier change of their own record
 * or of a record that they reference. `entries` must be in sending order.
 */
export function filterSendableEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const changedRecordIds = new Set<string>();
  const sendableEntries: OutboxEntry[] = [];
  for (const entry of entries) {
    const isBlocked = [entry.recordId, ...entry.referencedIds].some((id) =>
      changedRecordIds.has(id),
    );
    if (!isBlocked && entry.lastError === null) sendableEntries.push(entry);
    if (entry.kind !== 'photo.upload') changedRecordIds.add(entry.recordId);
  }
  return sendableEntries;
}
