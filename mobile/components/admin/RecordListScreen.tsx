import { useState, type ReactElement } from 'react';

import type { SqlReader } from '../../core/database/database';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useMembership } from '../../hooks/useServices';
import { getSyncStates } from '../../services/organization/recordQueries';
import { joinDetails } from '../../utils/formatText';
import { matchesSearch } from '../../utils/matchesSearch';
import { EmptyState } from '../feedback/EmptyState';
import { QueryState } from '../feedback/QueryState';
import { SearchField } from '../form/SearchField';
import { FloatingAction } from '../layout/FloatingAction';
import { ListContent } from '../layout/ListContent';
import { Screen } from '../layout/Screen';
import { SyncButton } from '../layout/SyncButton';

import { RecordCard, type RecordItem } from './RecordCard';

const SYNC_BUTTON = <SyncButton />;

interface RecordListScreenProps {
  title: string;
  listItems: (reader: SqlReader) => Promise<RecordItem[]>;
  emptyState?: ReactElement;
  addLabel: string;
  onAdd: () => void;
  onOpen: (recordId: string) => void;
}

function getItemText({ title, detailLines, badge }: RecordItem): string {
  return joinDetails(title, ...detailLines, badge?.label);
}

/** A searchable list of members, clients or barges, with the sync state of each. */
export function RecordListScreen({
  title,
  listItems,
  emptyState,
  addLabel,
  onAdd,
  onOpen,
}: RecordListScreenProps): ReactElement {
  const { organization } = useMembership();
  const [searchText, setSearchText] = useState('');
  const refreshProps = usePullToRefresh();
  const query = useDatabaseQuery(['recordList', title], async (reader) => ({
    items: await listItems(reader),
    syncStates: await getSyncStates(reader),
  }));
  const { items = [], syncStates = {} } = query.data ?? {};

  function renderEmptyList(): ReactElement | undefined {
    if (!query.data) return <QueryState query={query} />;
    if (items.length === 0) return emptyState;
    return <EmptyState icon="magnify" title="Nothing matches" message="Try other words." />;
  }

  return (
    <Screen title={title} subtitle={organization?.name} headerAction={SYNC_BUTTON}>
      <ListContent
        {...refreshProps}
        data={items.filter((item) => matchesSearch(getItemText(item), searchText))}
        renderItem={({ item }) => (
          <RecordCard item={item} syncState={syncStates[item.id]} onPress={() => onOpen(item.id)} />
        )}
        ListHeaderComponent={
          items.length > 0 ? (
            <SearchField
              placeholder={`Search ${title.toLowerCase()}`}
              value={searchText}
              onChange={setSearchText}
            />
          ) : undefined
        }
        ListEmptyComponent={renderEmptyList()}
      />
      <FloatingAction label={addLabel} onPress={onAdd} />
    </Screen>
  );
}
