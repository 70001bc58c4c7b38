import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/feedback/Notice';
import { ActionButton } from '../../../components/ui/ActionButton';
import { useSyncSummary } from '../../../hooks/useSyncSummary';
import { formatCount } from '../../../utils/formatText';

/** Tells the user that refusals or conflict copies wait on the Sync screen. */
export function AttentionNotice(): ReactElement | null {
  const navigation = useNavigation();
  const summary = useSyncSummary();
  const problemCount = summary ? summary.refusedEntries.length + summary.conflicts.length : 0;
  if (problemCount === 0) return null;

  return (
    <Notice
      tone="danger"
      message={`${formatCount(problemCount, 'change')} could not be applied. Your work is kept on this phone.`}
    >
      <ActionButton tone="danger" label="Resolve" onPress={() => navigation.navigate('Sync')} />
    </Notice>
  );
}
