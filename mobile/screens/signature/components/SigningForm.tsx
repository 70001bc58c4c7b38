import {
  DomainError,
  formatExactNumber,
  LIMITS,
  svgPathSchema,
  type Calculation,
  type Survey,
} from '@bargemark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '../../../components/feedback/Notice';
import { useToast } from '../../../components/feedback/Toast';
import { FieldMessage } from '../../../components/form/FieldMessage';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { CargoFigure } from '../../../components/survey/CargoFigure';
import { WarningList } from '../../../components/survey/WarningList';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { ContentCard } from '../../../components/ui/ContentCard';
import { useAction } from '../../../hooks/useAction';
import type { SignedKind } from '../../../hooks/useAvailableCommands';
import { useMember, useMemberContext } from '../../../hooks/useServices';
import { buildSignedAction } from '../../../services/surveys/signedAction';
import { changeSurveyStatus } from '../../../services/surveys/surveyCommands';
import { formatDate } from '../../../utils/formatDate';
import { joinDetails } from '../../../utils/formatText';
import { useSignatureDrawing } from '../hooks/useSignatureDrawing';

import { SignaturePad } from './SignaturePad';

const OUTCOME_TEXTS: Record<SignedKind, { before: string; after: string }> = {
  'survey.submit': {
    before: 'Accept submits the survey to the broker.',
    after: 'Survey submitted',
  },
  'survey.forward': {
    before: 'Accept forwards the survey to the client.',
    after: 'Survey forwarded',
  },
  'survey.approve': {
    before: 'Accept approves the survey. That is final.',
    after: 'Survey approved',
  },
};

interface SigningFormProps {
  kind: SignedKind;
  survey: Survey;
  calculation: Calculation;
  refusedTonnes?: number;
}

export function SigningForm({
  kind,
  survey,
  calculation,
  refusedTonnes,
}: SigningFormProps): ReactElement {
  const navigation = useNavigation();
  const context = useMemberContext();
  const member = useMember();
  const showToast = useToast();
  const { svgPath, addPoint, endStroke, clearDrawing } = useSignatureDrawing();

  const acceptSignature = useAction(async () => {
    try {
      await changeSurveyStatus(context, survey, buildSignedAction(kind, svgPath, calculation));
    } catch (error) {
      // A refusal means that what this screen displays is outdated.
      if (error instanceof DomainError) navigation.goBack();
      throw error;
    }
    context.device.haptics.playFeedback('success');
    showToast(OUTCOME_TEXTS[kind].after);
    navigation.goBack();
  });

  return (
    <>
      <View className="shrink">
        <ScrollContent>
          <ContentCard contentClassName="px-4 py-3">
            <AppText color="muted">You are signing for</AppText>
            <CargoFigure calculation={calculation} />
            <AppText color="muted">
              {joinDetails(survey.cargoName, survey.clientName, formatDate(survey.surveyDate))}
            </AppText>
          </ContentCard>
          {refusedTonnes !== undefined && (
            <Notice
              tone="primary"
              message={`You signed ${formatExactNumber(refusedTonnes, 2)} t before the barge’s table or the light survey changed.`}
            />
          )}
          <WarningList warnings={calculation.warnings} />
        </ScrollContent>
      </View>
      {/* The pad stays outside the scroll view, which would take its gesture. */}
      <View className="w-full max-w-2xl grow self-center px-4 pb-2">
        <SignaturePad
          svgPath={svgPath}
          signerName={member.name}
          onPoint={addPoint}
          onStrokeEnd={endStroke}
        />
        <FieldMessage
          hint={OUTCOME_TEXTS[kind].before}
          error={
            svgPath.length > LIMITS.svgPathLength
              ? 'This drawing is too long. Clear it and sign again.'
              : undefined
          }
        />
      </View>
      <ActionBar>
        <ButtonRow>
          <ActionButton label="Clear" icon="eraser" onPress={clearDrawing} />
          <ActionButton
            mode="contained"
            icon="check"
            label="Accept"
            isDisabled={!svgPathSchema.isValidSync(svgPath)}
            isPending={acceptSignature.isPending}
            onPress={acceptSignature.start}
          />
        </ButtonRow>
      </ActionBar>
    </>
  );
}
