import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useConfirmation } from '../../../components/feedback/Confirmation';
import { Notice } from '../../../components/feedback/Notice';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { ContentCard } from '../../../components/ui/ContentCard';
import { useAction } from '../../../hooks/useAction';
import { useMemberContext } from '../../../hooks/useServices';
import { discardRefusedItem, retryRefusedItem } from '../../../services/sync/refusals';
import type { RefusedEntry } from '../../../services/sync/syncOverview';
import { describeErrorBody } from '../../../utils/describeError';
import { useCorrection } from '../hooks/useCorrection';
import { useIsFullyPulled } from '../hooks/useIsFullyPulled';
import { describeDiscard, FULL_PULL_HINT, OPERATION_LABELS } from '../syncTexts';

interface RefusalCardProps {
  entry: RefusedEntry;
}

export function RefusalCard({ entry }: RefusalCardProps): ReactElement {
  const context = useMemberContext();
  const requestConfirmation = useConfirmation();
  const isFullyPulled = useIsFullyPulled();
  const correction = useCorrection(entry);

  const correctItem = useAction(async () => correction?.());
  const retryItem = useAction(() => retryRefusedItem(context, entry.id));
  const discardItem = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this change?',
      message: describeDiscard(entry),
      confirmLabel: 'Discard change',
    });
    if (isConfirmed) await discardRefusedItem(context, entry.id);
  });

  return (
    <ContentCard>
      <View accessible>
        <AppText variant="strong">{OPERATION_LABELS[entry.kind]}</AppText>
        <AppText variant="detail" color="muted">
          {entry.recordName}
        </AppText>
      </View>
      {entry.lastError && <Notice tone="danger" message={describeErrorBody(entry.lastError)} />}
      {isFullyPulled ? (
        <ButtonRow>
          <ActionButton label="Discard" tone="danger" onPress={discardItem.start} />
          <ActionButton label="Retry" onPress={retryItem.start} />
          {correction && (
            <ActionButton mode="contained" label="Correct" onPress={correctItem.start} />
          )}
        </ButtonRow>
      ) : (
        <AppText color="muted">{FULL_PULL_HINT}</AppText>
      )}
    </ContentCard>
  );
}
