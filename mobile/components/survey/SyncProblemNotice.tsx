import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSyncSummary } from '../../hooks/useSyncSummary';
import { describeErrorBody } from '../../utils/describeError';
import { Notice } from '../feedback/Notice';
import { ActionButton } from '../ui/ActionButton';

interface SyncProblemNoticeProps {
  recordId: string;
}

/** Shows the refusal and the conflict copy of one record, where they exist. */
export function SyncProblemNotice({ recordId }: SyncProblemNoticeProps): ReactElement {
  const navigation = useNavigation();
  const summary = useSyncSummary();
  const refusal = summary?.refusedEntries.find((entry) => entry.recordId === recordId)?.lastError;
  const conflict = summary?.conflicts.find(({ surveyId }) => surveyId === recordId);

  return (
    <>
      {refusal && (
        <Notice tone="danger" title="Not uploaded" message={describeErrorBody(refusal)}>
          <ActionButton tone="danger" label="Resolve" onPress={() => navigation.navigate('Sync')} />
        </Notice>
      )}
      {conflict && (
        <Notice
          tone="warning"
          message="This survey was changed elsewhere, so your change was not applied."
        >
          <ActionButton
            tone="warning"
            label="See what happened"
            onPress={() => navigation.navigate('Conflict', { conflictId: conflict.id })}
          />
        </Notice>
      )}
    </>
  );
}
