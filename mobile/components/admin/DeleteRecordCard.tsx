import type { ReactElement } from 'react';

import { useAction } from '../../hooks/useAction';
import type { ClosingAction } from '../../hooks/useClosingAction';
import { useMemberContext } from '../../hooks/useServices';
import { deleteBarge } from '../../services/organization/bargeCommands';
import { deleteClient } from '../../services/organization/clientCommands';
import { assertDeletable } from '../../services/organization/recordQueries';
import { LinkRow } from '../ui/LinkRow';
import { RowCard } from '../ui/RowCard';

const DELETE_COMMANDS = { client: deleteClient, barge: deleteBarge };

interface DeleteRecordCardProps {
  entity: keyof typeof DELETE_COMMANDS;
  record: { id: string; name: string };
  onAction: (action: ClosingAction) => void;
}

export function DeleteRecordCard({
  entity,
  record,
  onAction,
}: DeleteRecordCardProps): ReactElement {
  const context = useMemberContext();

  const deletion = useAction(async () => {
    // Nobody should confirm a deletion only to learn that it is impossible.
    await context.database.read((reader) => assertDeletable(reader, entity, record.id));
    onAction({
      confirmation: {
        title: `Delete this ${entity}?`,
        message: `${record.name} is deleted for everyone in your firm. This cannot be undone.`,
        confirmLabel: 'Delete',
      },
      perform: () => DELETE_COMMANDS[entity](context, record.id),
      successMessage: `${record.name} deleted`,
    });
  });

  return (
    <RowCard>
      <LinkRow
        isDestructive
        icon="delete-outline"
        title={`Delete ${entity}`}
        trailingIcon={null}
        onPress={deletion.start}
      />
    </RowCard>
  );
}
