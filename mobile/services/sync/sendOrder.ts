import type { OutboxEntry } from '../../core/database/outboxTypes';

function dependsOnRecords(entry: OutboxEntry, recordIds: Set<string>): boolean {
  return [entry.recordId, ...entry.referencedIds].some((id) => recordIds.has(id));
}

/**
 * Returns the `entries` that are not refused and wait for no earlier change of their own record
 * or of a record that they reference. `entries` must be in sending order.
 */
export function filterSendableEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const changedRecordIds = new Set<string>();
  const sendableEntries: OutboxEntry[] = [];
  for (const entry of entries) {
    const isBlocked = dependsOnRecords(entry, changedRecordIds);
    if (!isBlocked && entry.lastError === null) sendableEntries.push(entry);
    if (entry.kind !== 'photo.upload') changedRecordIds.add(entry.recordId);
  }
  return sendableEntries;
}

/** Returns the `entries` that cannot be sent until the user resolves an earlier refusal. */
export function filterEntriesBehindRefusal(entries: OutboxEntry[]): OutboxEntry[] {
  const blockedRecordIds = new Set<string>();
  const blockedEntries: OutboxEntry[] = [];
  for (const entry of entries) {
    const isBlocked = dependsOnRecords(entry, blockedRecordIds);
    if (isBlocked) blockedEntries.push(entry);
    if ((isBlocked || entry.lastError) && entry.kind !== 'photo.upload') {
      blockedRecordIds.add(entry.recordId);
    }
  }
  return blockedEntries;
}
