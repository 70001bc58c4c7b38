import {
  bargeFieldsSchema,
  displacementTableSchema,
  parseInput,
  type BargeFields,
  type DisplacementTable,
} from '@bargemark/domain';

import type { MemberContext } from '../memberContext';
import { writeAndSync } from '../sync/queueChange';

import { createRecordKeys } from './createRecordKeys';
import { queueAdminChange } from './queueAdminChange';
import { assertDeletable, requireRecord } from './recordQueries';

/** Updates the barge `bargeId`, or creates one if it is null. Resolves to the barge's id. */
export function saveBarge(
  context: MemberContext,
  bargeId: string | null,
  fields: BargeFields,
): Promise<string> {
  return writeAndSync(context, async (transaction) => {
    const payload = parseInput(bargeFieldsSchema, fields);
    const barge = bargeId
      ? await requireRecord(transaction, 'barge', bargeId)
      : { ...createRecordKeys(context), displacementTable: null };
    await queueAdminChange(
      transaction,
      context,
      { entity: 'barge', recordId: barge.id, kind: 'barge.save', payload },
      { ...barge, ...payload },
    );
    return barge.id;
  });
}

export function saveBargeTable(
  context: MemberContext,
  bargeId: string,
  table: DisplacementTable,
): Promise<void> {
  return writeAndSync(context, async (transaction) => {
    const payload = parseInput(displacementTableSchema, table);
    const barge = await requireRecord(transaction, 'barge', bargeId);
    await queueAdminChange(
      transaction,
      context,
      { entity: 'barge', recordId: bargeId, kind: 'barge.saveTable', payload },
      { ...barge, displacementTable: payload },
    );
  });
}

export function deleteBarge(context: MemberContext, bargeId: string): Promise<void> {
  return writeAndSync(context, async (transaction) => {
    await assertDeletable(transaction, 'barge', bargeId);
    await queueAdminChange(
      transaction,
      context,
      { entity: 'barge', recordId: bargeId, kind: 'barge.delete', payload: null },
      null,
    );
  });
}
