import type { Survey, SurveyFields } from '@bargemark/domain';

import { createFirm } from '../../support/firm';
import {
  createAccount,
  createExpiredAccessToken,
  type Account,
} from '../../support/server/testControl';
import { startPhone, type Phone } from '../support/phone';
import { createSpareClient } from '../support/serverActions';

import { PHONE_NAMES, type PhoneName } from './schedule';

const MS_PER_YEAR = 365 * 24 * 3_600_000;

/** How often each kind of outcome occurred, over all schedules. */
export type Counts = Record<string, number>;

/** Creates a firm with five phones, and the record of what its users did. */
export async function createWorld(counts: Counts) {
  const firm = await createFirm();
  const accounts: Record<PhoneName, Account> = {
    surveyorA: firm.surveyor,
    surveyorB: firm.surveyor,
    brokerA: firm.broker,
    brokerB: await createAccount({ orgId: firm.orgId, role: 'broker', name: 'Bea Broker' }),
    approver: firm.approver,
  };
  const spareClientId = await createSpareClient(firm);

  const phones = {} as Record<PhoneName, Phone>;
  for (const [index, name] of PHONE_NAMES.entries()) {
    // The clocks never overlap, so a device time identifies one action.
    phones[name] = await startPhone(accounts[name], new Date(Date.now() + index * MS_PER_YEAR));
  }

  return {
    firm,
    accounts,
    phones,
    spareClientId,
    expiredAccessToken: await createExpiredAccessToken(firm.admin.refreshToken),
    /** Record ids are random, so choices follow this creation order to stay reproducible. */
    recordIds: [firm.clientId, spareClientId] as string[],
    editCount: 0,
    /** The edits that users saved and did not knowingly discard, delete or overwrite. */
    expectedEdits: new Set<string>(),
    /** By device time, the survey as the user saw it right after each status change. */
    displayedOutcomes: new Map<string, Survey>(),
    /** The server's status for each request to `/outbox` that reached it, in order. */
    outboxResults: [] as { itemId: string; surveyId: string; status: number }[],
    /** Requests that timed out on their phone and have not reached the server yet. */
    delayedRequests: [] as (() => Promise<unknown>)[],
    addCount: (name: string, increment = 1) => {
      counts[name] = (counts[name] ?? 0) + increment;
    },
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;

/**
 * Returns the edits that `fields` contain: photo hashes, and markers. Each save appends a marker to
 * the remarks that it displayed, so only a save that saw an edit supersedes it.
 */
export function listEdits(fields: SurveyFields | null) {
  if (!fields) return [];
  return [...(fields.remarks?.split(' ') ?? []), ...fields.photos.map(({ sha256 }) => sha256)];
}

/** Records that the user gave up the edits of `discardedFields` that `keptFields` lack. */
export function releaseEdits(
  world: World,
  discardedFields: SurveyFields | null,
  keptFields: SurveyFields | null,
) {
  const keptEdits = listEdits(keptFields);
  for (const edit of listEdits(discardedFields)) {
    if (!keptEdits.includes(edit)) world.expectedEdits.delete(edit);
  }
}

export function selectItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

/** Selects by other digits of `choice` than `selectItem`, so the two selections are independent. */
export function selectVariant<const Variant>(variants: Variant[], choice: number) {
  return selectItem(variants, Math.floor(choice / 100))!;
}

export function selectRecord<Item extends { id: string }>(
  { recordIds }: World,
  records: Item[],
  choice: number,
) {
  const sortedRecords = records.toSorted(
    (left, right) => recordIds.indexOf(left.id) - recordIds.indexOf(right.id),
  );
  return selectItem(sortedRecords, choice);
}

export interface ActionInput {
  world: World;
  phone: Phone;
  account: Account;
  choice: number;
}
