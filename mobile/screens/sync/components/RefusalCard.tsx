import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '../../../components/feedback/Notice';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { ContentCard } from '../../../components/ui/ContentCard';
import type { NamedEntry } from '../../../services/sync/syncOverview';
import { describeErrorBody } from '../../../utils/describeError';
import { useRefusalActions } from '../hooks/useRefusalActions';
import { OPERATION_LABELS } from '../syncTexts';

interface RefusalCardProps {
  entry: NamedEntry;
}

export function RefusalCard({ entry }: RefusalCardProps): ReactElement {
  const { retryItem, correctItem, discardItem } = useRefusalActions(entry);
  return (
    <ContentCard>
      <View>
        <AppText variant="strong">{OPERATION_LABELS[entry.kind]}</AppText>
        <AppText variant="detail" color="muted">
          {entry.recordName}
        </AppText>
      </View>
      {entry.lastError && <Notice tone="danger" message={describeErrorBody(entry.lastError)} />}
      <ButtonRow>
        <ActionButton label="Discard" tone="danger" onPress={discardItem} />
        <ActionButton label="Retry" onPress={retryItem} />
        {correctItem && <ActionButton mode="contained" label="Correct" onPress={correctItem} />}
      </ButtonRow>
    </ContentCard>
  );
}
