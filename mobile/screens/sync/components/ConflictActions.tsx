import { canEditSurvey, type Survey } from '@bargemark/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useConfirmation } from '../../../components/feedback/Confirmation';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { useAction } from '../../../hooks/useAction';
import { useMember, useMemberContext } from '../../../hooks/useServices';
import type { ConflictDetails } from '../../../services/sync/conflictDetails';
import {
  applyConflictCopy,
  discardConflictCopy,
  keepConflictCopyAsDraft,
} from '../../../services/sync/conflicts';
import { useIsFullyPulled } from '../hooks/useIsFullyPulled';
import { FULL_PULL_HINT } from '../syncTexts';

const DISCARD_CONFIRMATION = {
  title: 'Discard your copy?',
  message: 'The readings and photos that exist only in this copy are deleted.',
  confirmLabel: 'Discard copy',
};

interface ConflictActionsProps {
  details: ConflictDetails;
}

export function ConflictActions({
  details: { copy, survey, differences },
}: ConflictActionsProps): ReactElement {
  const navigation = useNavigation();
  const context = useMemberContext();
  const member = useMember();
  const requestConfirmation = useConfirmation();
  const isFullyPulled = useIsFullyPulled();
  const hasOwnWork = differences.length > 0;
  const isEditable = survey !== null && canEditSurvey(member, survey);

  function openSurvey(surveyId: string): void {
    navigation.dispatch(StackActions.popTo('Survey', { surveyId }));
  }

  const applyCopy = useAction(async (displayedSurvey: Survey) => {
    await applyConflictCopy(context, copy.id, displayedSurvey);
    openSurvey(displayedSurvey.id);
  });
  const keepCopy = useAction(async () =>
    openSurvey(await keepConflictCopyAsDraft(context, copy.id)),
  );
  const discardCopy = useAction(async () => {
    if (hasOwnWork && !(await requestConfirmation(DISCARD_CONFIRMATION))) return;
    await discardConflictCopy(context, copy.id);
    navigation.goBack();
  });

  if (!isFullyPulled) {
    return (
      <ActionBar>
        <AppText color="muted">{FULL_PULL_HINT}</AppText>
      </ActionBar>
    );
  }
  if (!hasOwnWork) {
    return (
      <ActionBar>
        <ActionButton mode="contained" label="Dismiss" onPress={discardCopy.start} />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <ButtonRow>
        <ActionButton label="Discard" tone="danger" onPress={discardCopy.start} />
        {member.role === 'surveyor' && (
          <ActionButton
            mode={isEditable ? 'outlined' : 'contained'}
            label="Keep as new draft"
            onPress={keepCopy.start}
          />
        )}
      </ButtonRow>
      {isEditable && (
        <ActionButton
          mode="contained"
          label="Apply my changes"
          onPress={() => applyCopy.start(survey)}
        />
      )}
    </ActionBar>
  );
}
