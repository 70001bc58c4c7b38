import { useNavigation } from '@react-navigation/native';

import { useConfirmation } from '../../../components/feedback/Confirmation';
import { useAction } from '../../../hooks/useAction';
import { useMember, useMemberContext } from '../../../hooks/useServices';
import {
  correctRefusedSurvey,
  discardRefusedItem,
  retryRefusedItem,
} from '../../../services/sync/refusals';
import type { NamedEntry } from '../../../services/sync/syncOverview';

const DISCARD_CONFIRMATION = {
  title: 'Discard this change?',
  message:
    'It is removed from this phone, with the later changes to the same record. A survey that never reached the server is deleted.',
  confirmLabel: 'Discard change',
};

interface RefusalActions {
  retryItem: () => void;
  /** Absent where the item has nothing that the member could change. */
  correctItem?: () => void;
  discardItem: () => void;
}

export function useRefusalActions(entry: NamedEntry): RefusalActions {
  const navigation = useNavigation();
  const context = useMemberContext();
  const { role } = useMember();
  const requestConfirmation = useConfirmation();

  async function correctSurvey(): Promise<void> {
    const surveyId = await correctRefusedSurvey(context, entry.id);
    if (surveyId === null) return;
    navigation.navigate('Survey', { surveyId }, { pop: true });

    const refusedTonnes = entry.lastError?.details?.changedFigure?.signedTonnes ?? null;
    if (refusedTonnes !== null) navigation.navigate('Signature', { surveyId, refusedTonnes });
  }

  async function correctReview(): Promise<void> {
    const item = await discardRefusedItem(context, entry.id);
    navigation.navigate('Survey', { surveyId: item.recordId }, { pop: true });
    if (item.kind === 'survey.return' || item.kind === 'survey.reject') {
      navigation.navigate('SendBack', { surveyId: item.recordId, comment: item.payload.comment });
    }
  }

  function findCorrection(): (() => Promise<void>) | null {
    if (!entry.hasLocalRecord) return null;
    switch (entry.kind) {
      case 'survey.save':
      case 'survey.submit':
        return role === 'surveyor' ? correctSurvey : null;
      case 'survey.forward':
      case 'survey.approve':
      case 'survey.return':
      case 'survey.reject':
        return correctReview;
      default:
        return null;
    }
  }

  async function discardItem(): Promise<void> {
    if (await requestConfirmation(DISCARD_CONFIRMATION))
      await discardRefusedItem(context, entry.id);
  }

  const { start } = useAction((resolveRefusal: () => Promise<void>) => resolveRefusal());
  const correction = findCorrection();
  return {
    retryItem: () => start(() => retryRefusedItem(context, entry.id)),
    correctItem: correction ? () => start(correction) : undefined,
    discardItem: () => start(discardItem),
  };
}
