import { commentSchema, createObjectSchema, type Survey } from '@bargemark/domain';
import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';

import { useConfirmation } from '../../../components/feedback/Confirmation';
import { Notice } from '../../../components/feedback/Notice';
import { useToast } from '../../../components/feedback/Toast';
import { FormTextField } from '../../../components/form/FormTextField';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { ContentCard } from '../../../components/ui/ContentCard';
import { COMMAND_LABELS } from '../../../constants/labels';
import { useAction } from '../../../hooks/useAction';
import type { SendBackKind } from '../../../hooks/useAvailableCommands';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useMemberContext } from '../../../hooks/useServices';
import { changeSurveyStatus } from '../../../services/surveys/surveyCommands';
import { listDependentSurveys } from '../../../services/surveys/surveyQueries';
import { formatSurveyName } from '../../../utils/formatSurvey';
import { validateForm } from '../../../utils/validateForm';

const formSchema = createObjectSchema({ comment: commentSchema });

const OUTCOMES = {
  'survey.return': {
    tone: 'warning',
    before: 'The surveyor gets your comment, and can correct the survey and sign again.',
    after: 'Survey returned',
  },
  'survey.reject': {
    tone: 'danger',
    before: 'Rejecting ends this survey. The surveyor gets your comment.',
    after: 'Survey rejected',
  },
} as const;

const REJECT_CONFIRMATION = {
  title: 'Reject this survey?',
  message: 'A rejected survey is final and cannot be reopened.',
  confirmLabel: 'Reject survey',
};

interface SendBackFormProps {
  kind: SendBackKind;
  survey: Survey;
  initialComment: string;
}

export function SendBackForm({ kind, survey, initialComment }: SendBackFormProps): ReactElement {
  const navigation = useNavigation();
  const context = useMemberContext();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { data: dependentSurveys = [] } = useDatabaseQuery(
    ['dependentSurveys', survey.id],
    (reader) => listDependentSurveys(reader, survey.id),
  );
  const outcome = OUTCOMES[kind];

  const form = useFormik({
    initialValues: { comment: initialComment },
    validate: (values) => validateForm(formSchema, values),
    onSubmit: (payload) => sendBack.start(payload),
  });
  const allowLeaving = useDiscardGuard(form.values.comment.trim() !== '');
  const sendBack = useAction(async (payload: { comment: string }) => {
    if (kind === 'survey.reject' && !(await requestConfirmation(REJECT_CONFIRMATION))) return;
    await changeSurveyStatus(context, survey, { kind, payload });
    showToast(outcome.after);
    allowLeaving();
    navigation.goBack();
  });

  return (
    <ScrollContent>
      {dependentSurveys.map((dependent) => (
        <Notice
          key={dependent.id}
          tone="warning"
          message={`Survey ${dependent.surveyNumber ?? formatSurveyName(dependent)} depends on this light survey${dependent.status === 'approved' ? ' and is already approved' : ', and cannot be approved once it is sent back'}.`}
        />
      ))}
      <ContentCard>
        <AppText>{outcome.before}</AppText>
        <FormikProvider value={form}>
          <FormTextField name="comment" label="Comment" multiline autoFocus />
        </FormikProvider>
        <ActionButton
          mode="contained"
          tone={outcome.tone}
          label={COMMAND_LABELS[kind]}
          onPress={form.handleSubmit}
        />
      </ContentCard>
    </ScrollContent>
  );
}
