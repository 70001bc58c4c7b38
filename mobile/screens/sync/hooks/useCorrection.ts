import { useNavigation } from '@react-navigation/native';

import { useToast } from '../../../components/feedback/Toast';
import { findOutboxItem } from '../../../core/database/outbox';
import { useMember, useMemberContext } from '../../../hooks/useServices';
import { correctRefusedSurvey } from '../../../services/sync/refusals';
import type { RefusedEntry } from '../../../services/sync/syncOverview';

/** Returns what Correct does for `entry`, or null if no change by this member can succeed. */
export function useCorrection(entry: RefusedEntry): (() => Promise<void> | void) | null {
  const navigation = useNavigation();
  const context = useMemberContext();
  const { role } = useMember();
  const showToast = useToast();
  const { recordId, lastError } = entry;

  async function correctSurvey(): Promise<void> {
    const item = await context.database.read((reader) => findOutboxItem(reader, entry.id));
    const surveyId = await correctRefusedSurvey(context, entry.id);
    if (surveyId === null) {
      showToast('This survey has changed since. See Conflicts.');
      return;
    }

    navigation.navigate('Survey', { surveyId }, { pop: true });
    const refusedTonnes = lastError?.details?.changedFigure?.signedTonnes ?? null;
    if (refusedTonnes !== null) navigation.navigate('Signature', { surveyId, refusedTonnes });
    if (item?.kind === 'survey.return' || item?.kind === 'survey.reject') {
      navigation.navigate('SendBack', { surveyId, comment: item.payload.comment });
    }
  }

  if (!entry.hasLocalRecord) return null;
  if (entry.kind === 'survey.save' || entry.kind === 'survey.submit') {
    return role === 'surveyor' ? correctSurvey : null;
  }
  if (lastError?.code === 'not_found' || lastError?.code === 'forbidden') return null;
  if (entry.entity !== 'survey' && role !== 'admin') return null;

  switch (entry.kind) {
    case 'survey.forward':
    case 'survey.approve':
    case 'survey.return':
    case 'survey.reject':
      return correctSurvey;
    case 'organization.save':
      return () => navigation.navigate('Settings');
    case 'member.save':
      return () => navigation.navigate('MemberForm', { memberId: recordId });
    case 'client.save':
      return () => navigation.navigate('ClientForm', { clientId: recordId });
    case 'barge.save':
      return () => navigation.navigate('BargeForm', { bargeId: recordId });
    case 'barge.saveTable':
      return () => navigation.navigate('TableEditor', { bargeId: recordId });
    default:
      return null;
  }
}
