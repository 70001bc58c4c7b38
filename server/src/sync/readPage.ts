import type { Actor, SyncPage } from '@bargemark/domain';

import { listBarges } from '../barges/queries';
import { listClients } from '../clients/queries';
import type { Database } from '../database/pool';
import type { SequenceRange } from '../database/sequenceRange';
import { listMembers } from '../members/queries';
import { listNotifications } from '../notifications/queries';
import { getOrganizationState } from '../organization/queries';

import { formatCursor, resolvePageStart, type Cursor } from './cursor';
import { listChangeSizes, listDeletions, listSurveyDocuments, type ChangeSize } from './queries';

// A page must download within one request timeout on a poor mobile link.
const PAGE_RECORD_COUNT = 500;
const PAGE_BYTE_COUNT = 1024 * 1024;

/** A `SyncPage` whose surveys are JSON text, because parsing them only to serialize them is slow. */
type RawPage = Omit<SyncPage, 'surveys'> & { surveys: string[] };

const NO_RECORDS = {
  members: [],
  clients: [],
  barges: [],
  surveys: [],
  notifications: [],
  deletions: [],
};

/** Returns the sequence value at which the page is full, or null if all of `changes` fit. */
function findPageEnd(changes: ChangeSize[]): number | null {
  let totalByteCount = 0;
  for (const [index, { sequence, byteCount }] of changes.entries()) {
    totalByteCount += byteCount ?? 0;
    if (totalByteCount >= PAGE_BYTE_COUNT || index + 1 === PAGE_RECORD_COUNT) return sequence;
  }
  return null;
}

async function readRecords(
  snapshot: Database,
  actor: Actor,
  range: SequenceRange,
): Promise<Pick<RawPage, keyof typeof NO_RECORDS>> {
  const [members, clients, barges, surveys, notifications, deletions] = await Promise.all([
    listMembers(snapshot, actor, range),
    listClients(snapshot, actor, range),
    listBarges(snapshot, actor, range),
    listSurveyDocuments(snapshot, actor, range),
    listNotifications(snapshot, actor, range),
    listDeletions(snapshot, actor, range),
  ]);
  return { members, clients, barges, surveys, notifications, deletions };
}

/** Reads the page after `cursor`. A page is a range of whole sequence values (sync rule 12). */
export async function readPage(
  snapshot: Database,
  actor: Actor,
  accessVersion: number,
  cursor: Cursor | null,
): Promise<RawPage> {
  const state = await getOrganizationState(snapshot, actor.orgId);
  const { syncEpoch, changeSequence, fieldsSequence } = state;
  const latest = { syncEpoch, memberId: actor.id, accessVersion, sequence: changeSequence };
  const { after, ...resetFlags } = resolvePageStart(cursor, latest);

  const backlog = { after, through: changeSequence };
  const isIdle = after === changeSequence;
  const changes = isIdle ? [] : await listChangeSizes(snapshot, actor, backlog, PAGE_RECORD_COUNT);
  const through = findPageEnd(changes) ?? changeSequence;
  const records =
    changes.length > 0 ? await readRecords(snapshot, actor, { after, through }) : NO_RECORDS;

  // A first page always has the organization, so the app is usable during a long first sync.
  const hasOrganization = after === 0 || (fieldsSequence > after && fieldsSequence <= through);
  return {
    cursor: formatCursor({ ...latest, sequence: through }),
    hasMore: through < changeSequence,
    ...resetFlags,
    organization: hasOrganization ? state.organization : null,
    ...records,
  };
}

/** Returns the JSON text of the `SyncPage`. */
export function serializePage({ surveys, ...otherFields }: RawPage): string {
  const otherMembersJson = JSON.stringify(otherFields).slice(1, -1);
  return `{${otherMembersJson},"surveys":[${surveys.join(',')}]}`;
}
