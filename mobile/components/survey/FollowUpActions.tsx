import { canEditSurvey, type Survey, type SurveyFields } from '@bargemark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { useAction } from '../../hooks/useAction';
import { useDependentSurveys } from '../../hooks/useDependentSurveys';
import { useMember, useMemberContext } from '../../hooks/useServices';
import { buildLoadedSurveyFields, copyToNewDraft } from '../../services/editor/relatedSurveys';
import { useToast } from '../feedback/Toast';
import { LinkRow } from '../ui/LinkRow';
import { RowCard } from '../ui/RowCard';

interface FollowUpActionsProps {
  surveyId: string;
  canStartLoadedSurvey: boolean;
  /** Resolves to the survey to start from. The editor saves it first. */
  getSurvey: () => Promise<Survey>;
  /** Further rows. */
  children?: ReactNode;
}

/** The surveys that a surveyor can start from another one. */
export function FollowUpActions({
  surveyId,
  canStartLoadedSurvey,
  getSurvey,
  children,
}: FollowUpActionsProps): ReactElement {
  const navigation = useNavigation();
  const context = useMemberContext();
  const member = useMember();
  const showToast = useToast();
  const waitingSurvey = useDependentSurveys(surveyId).find((survey) =>
    canEditSurvey(member, survey),
  );

  function openSurvey(id: string, initialFields?: SurveyFields): void {
    // A double tap would otherwise open two editors, each with its own id.
    if (!navigation.isFocused()) return;
    navigation.navigate('Survey', { surveyId: id, initialFields }, { pop: true });
  }

  const startLoadedSurvey = useAction(async () => {
    const { device } = context;
    openSurvey(device.cryptography.createId(), buildLoadedSurveyFields(device, await getSurvey()));
  });
  const copySurvey = useAction(async () => {
    if (!navigation.isFocused()) return;
    openSurvey(await copyToNewDraft(context, await getSurvey()));
    showToast('This is your new draft');
  });

  return (
    <RowCard>
      {waitingSurvey && (
        <LinkRow
          icon="ferry"
          title="Open loaded survey"
          description="It uses this light survey and is not submitted yet"
          onPress={() => openSurvey(waitingSurvey.id)}
        />
      )}
      {canStartLoadedSurvey && (
        <LinkRow
          icon="plus-box-outline"
          title="Start loaded survey"
          description="A new loading, linked to this light survey"
          onPress={startLoadedSurvey.start}
        />
      )}
      <LinkRow icon="content-copy" title="Copy to new draft" onPress={copySurvey.start} />
      {children}
    </RowCard>
  );
}
