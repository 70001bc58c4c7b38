import type { Barge, DisplacementTable } from '@bargemark/domain';

import { saveBargeTable } from '../services/organization/bargeCommands';
import { formatCount } from '../utils/formatText';

import { useClosingAction } from './useClosingAction';
import { useMemberContext } from './useServices';

/** Returns a function that saves a table for `barge` and closes the screen. */
export function useTableSaving(
  barge: Barge,
  hasUnsavedInput: boolean,
): (table: DisplacementTable) => void {
  const context = useMemberContext();
  const runClosingAction = useClosingAction(hasUnsavedInput);

  return (table) =>
    runClosingAction({
      confirmation: barge.displacementTable && {
        title: 'Replace the table?',
        message: `${barge.name} has a table of ${formatCount(barge.displacementTable.rows.length, 'row')}. Submitted surveys keep their figures; drafts and new surveys use the new table.`,
        confirmLabel: 'Replace table',
      },
      perform: () => saveBargeTable(context, barge.id, table),
      successMessage: 'Table saved',
    });
}
