import { canEditSurvey } from '@bargemark/domain';
import type { ConflictCopy } from '@bargemark/mobile/core/database/conflictCopies';
import type { OutboxEntry } from '@bargemark/mobile/core/database/outboxTypes';
import {
  applyConflictCopy,
  discardConflictCopy,
  keepConflictCopyAsDraft,
} from '@bargemark/mobile/services/sync/conflicts';
import {
  correctRefusedSurvey,
  discardRefusedItem,
  retryRefusedItem,
} from '@bargemark/mobile/services/sync/refusals';
import { getSyncSummary } from '@bargemark/mobile/services/sync/syncSummary';

import type { Phone } from '../support/phone';

import { releaseEdits, selectItem, selectVariant, type ActionInput, type World } from './world';

async function hasFinishedFullPull(phone: Phone) {
  return (await phone.context.database.read(getSyncSummary)).lastSyncedAt !== null;
}

function isSurveyor(phone: Phone) {
  return phone.context.membershipStore.getState().member.role === 'surveyor';
}

async function correctRefusal(world: World, phone: Phone, entry: OutboxEntry) {
  if (entry.kind === 'photo.upload') return retryRefusedItem(phone.context, entry.id);
  const surveyId = await correctRefusedSurvey(phone.context, entry.id);
  if (surveyId) world.recordIds.push(surveyId);
}

async function discardRefusal(world: World, phone: Phone, entry: OutboxEntry) {
  const discardedSurvey = await phone.findSurvey(entry.recordId);
  const item = await discardRefusedItem(phone.context, entry.id);
  releaseEdits(world, discardedSurvey, await phone.findSurvey(entry.recordId));
  if (item.kind === 'photo.upload') world.expectedEdits.delete(item.payload.sha256);
}

async function keepCopy(world: World, phone: Phone, copy: ConflictCopy) {
  if (!isSurveyor(phone)) return discardConflictCopy(phone.context, copy.id);
  world.recordIds.push(await keepConflictCopyAsDraft(phone.context, copy.id));
}

/** What users do on the Sync and Conflict screens. */
export const RECOVERY_ACTIONS = {
  async resolveRefusal({ world, phone, choice }: ActionInput) {
    const entry = selectItem(await phone.listRefusals(), choice);
    if (!entry || !(await hasFinishedFullPull(phone))) return;

    const variant = selectVariant(['correct', 'retry', 'discard'], choice);
    world.addCount(`recovery: ${variant} refusal`);
    if (variant === 'correct') await correctRefusal(world, phone, entry);
    if (variant === 'retry') await retryRefusedItem(phone.context, entry.id);
    if (variant === 'discard') await discardRefusal(world, phone, entry);
  },

  async resolveConflict({ world, phone, account, choice }: ActionInput) {
    const copy = selectItem(await phone.listConflictCopies(), choice);
    if (!copy || !(await hasFinishedFullPull(phone))) return;
    if (!isSurveyor(phone)) return discardConflictCopy(phone.context, copy.id);

    const survey = await phone.findSurvey(copy.surveyId);
    const isEditable = survey !== null && canEditSurvey(account.member, survey);
    const variant = selectVariant([isEditable ? 'apply' : 'keep', 'keep', 'discard'], choice);
    world.addCount(`recovery: ${variant} conflict copy`);
    if (variant === 'keep') return keepCopy(world, phone, copy);
    if (variant === 'apply') {
      releaseEdits(world, survey, copy.fields);
      return applyConflictCopy(phone.context, copy.id, survey!);
    }
    releaseEdits(world, copy.fields, survey);
    return discardConflictCopy(phone.context, copy.id);
  },
};

/** Resolves one refusal or conflict without giving up an edit. Returns false if there is none. */
export async function resolveNextProblem(world: World, phone: Phone) {
  const [entry] = await phone.listRefusals();
  const [copy] = await phone.listConflictCopies();
  if (entry) await correctRefusal(world, phone, entry);
  else if (copy) await keepCopy(world, phone, copy);
  await phone.waitUntilIdle();
  return entry !== undefined || copy !== undefined;
}
