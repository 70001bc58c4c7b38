import type { ReactElement } from 'react';

import type { RecordItem } from '../../components/admin/RecordCard';
import { RecordListScreen } from '../../components/admin/RecordListScreen';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { SqlReader } from '../../core/database/database';
import type { StackScreenProps } from '../../navigation/routes';
import { listBarges } from '../../services/organization/bargeQueries';
import { formatBargeSize } from '../../utils/formatTable';
import { formatCount, joinDetails } from '../../utils/formatText';

const NO_TABLE_BADGE = { label: 'No table', icon: 'alert-outline', tone: 'warning' } as const;

async function listBargeItems(reader: SqlReader): Promise<RecordItem[]> {
  return (await listBarges(reader)).map(({ tableRowCount, ...barge }) => ({
    id: barge.id,
    title: barge.name,
    detailLines: [
      joinDetails(
        formatBargeSize(barge),
        tableRowCount !== null && formatCount(tableRowCount, 'row'),
      ),
    ],
    badge: tableRowCount === null ? NO_TABLE_BADGE : null,
  }));
}

export function BargesScreen({ navigation }: StackScreenProps<'Barges'>): ReactElement {
  return (
    <RecordListScreen
      title="Barges"
      listItems={listBargeItems}
      emptyState={
        <EmptyState
          icon="ferry"
          title="No barges yet"
          message="Add a barge, then import its displacement table."
        />
      }
      addLabel="Add barge"
      onAdd={() => navigation.navigate('BargeForm', {})}
      onOpen={(bargeId) => navigation.navigate('Barge', { bargeId })}
    />
  );
}
