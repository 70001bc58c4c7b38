import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { findRecord, type EntityRecords } from '../../core/database/records';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { EmptyState } from '../feedback/EmptyState';
import { QueryState } from '../feedback/QueryState';
import { Screen } from '../layout/Screen';

const TITLES = { member: 'Member', client: 'Client', barge: 'Barge' } as const;

interface RecordLoaderProps<E extends keyof typeof TITLES> {
  entity: E;
  recordId: string;
  renderScreen: (record: EntityRecords[E]) => ReactElement;
}

/** Renders the screen of one record, or says that the record is loading or deleted. */
export function RecordLoader<E extends keyof typeof TITLES>({
  entity,
  recordId,
  renderScreen,
}: RecordLoaderProps<E>): ReactElement {
  const isFocused = useIsFocused();
  const query = useDatabaseQuery(['record', entity, recordId], (reader) =>
    findRecord(reader, entity, recordId),
  );
  if (query.data) return renderScreen(query.data);

  return (
    <Screen title={TITLES[entity]}>
      {query.data === undefined && <QueryState query={query} />}
      {query.data === null && isFocused && (
        <EmptyState
          icon="delete-outline"
          title={`This ${entity} was deleted`}
          message="Go back to see the current list."
        />
      )}
    </Screen>
  );
}
