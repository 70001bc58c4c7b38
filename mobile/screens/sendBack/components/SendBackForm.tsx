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
import { useDependentSurveys } from '../../../hooks/useDependentSurveys';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useMemberContext } from '../../../hooks/useServices';
import { sendBackSurvey } from '../../../services/surveys/sendBackSurvey';
import { ERROR_TEXTS } from '../../../utils/describeError';
import { formatSurveyName } from '../../../utils/formatSurvey';
import { validateForm } from '../../../utils/validateForm';

const formSchema = createObjectSchema({ comment: commentSchema });

const OUTCOMES = {
  'survey.return': {
    tone: 'warning',
    description: 'The surveyor gets your comment, and can correct the survey and sign again.',
    successMessage: 'Survey returned',
  },
  'survey.reject': {
    tone: 'danger',
    description: 'Rejecting ends this survey. The surveyor gets your comment.',
    successMessage: 'Survey rejected',
  },
} as const;

const REJECT_CONFIRMATION = {
  title: 'Reject this survey?',
  message: 'A rejected survey is final and cannot be reopened.',
  confirmLabel: 'Reject survey',
};

const CONFLICT_MESSAGE = `${ERROR_TEXTS.version_conflict} Your comment is kept.`;

interface SendBackFormProps {
  kind: SendBackKind;
  survey: Survey;
  initialComment: string;
}

function describeDependency(loadedSurvey: Survey): string {
  const subject = `Survey ${loadedSurvey.surveyNumber ?? formatSurveyName(loadedSurvey)}`;
  return loadedSurvey.status === 'approved'
    ? `${subject} depends on this light survey and is already approved.`
    : `${subject} depends on this light survey, and cannot be approved once it is sent back.`;
}

export function SendBackForm({ kind, survey, initialComment }: SendBackFormProps): ReactElement {
  const navigation = useNavigation();
  const context = useMemberContext();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const dependentSurveys = useDependentSurveys(survey.id);
  const outcome = OUTCOMES[kind];

  const form = useFormik({
    initialValues: { comment: initialComment },
    validate: (values) => validateForm(formSchema, values),
    onSubmit: (payload) => sendBack.start(payload),
  });
  const allowLeaving = useDiscardGuard(form.values.comment.trim() !== '');
  const sendBack = useAction(async (payload: { comment: string }) => {
    if (kind === 'survey.reject' && !(await requestConfirmation(REJECT_CONFIRMATION))) return;
    const result = await sendBackSurvey(context, survey, { kind, payload });
    if (result === 'conflict') showToast(CONFLICT_MESSAGE, 'danger');
    else showToast(outcome.successMessage);
    allowLeaving();
    navigation.goBack();
  });

  return (
    <ScrollContent>
      {dependentSurveys.map((loadedSurvey) => (
        <Notice key={loadedSurvey.id} tone="warning" message={describeDependency(loadedSurvey)} />
      ))}
      <ContentCard>
        <AppText>{outcome.description}</AppText>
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
