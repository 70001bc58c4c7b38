import { DomainError, LIMITS, svgPathSchema } from '@bargemark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useToast } from '../../../components/feedback/Toast';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { MAX_FIXED_FONT_SCALE } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import type { SignedKind } from '../../../hooks/useAvailableCommands';
import { useMember, useMemberContext } from '../../../hooks/useServices';
import { buildSignedAction } from '../../../services/surveys/signedAction';
import { changeSurveyStatus } from '../../../services/surveys/surveyCommands';
import { formatMainFigure } from '../../../utils/formatSurvey';
import { useSignatureDrawing } from '../hooks/useSignatureDrawing';

import { SignaturePad } from './SignaturePad';
import { SigningSummary, type SigningSummaryProps } from './SigningSummary';

interface OutcomeTexts {
  /** Repeats the figure beside the pad, where it cannot be scrolled out of view. */
  describeOutcome: (figureText: string) => string;
  successMessage: string;
}

const OUTCOME_TEXTS: Record<SignedKind, OutcomeTexts> = {
  'survey.submit': {
    describeOutcome: (figureText) => `Accept submits ${figureText} to the broker.`,
    successMessage: 'Survey submitted',
  },
  'survey.forward': {
    describeOutcome: (figureText) => `Accept forwards ${figureText} to the client.`,
    successMessage: 'Survey forwarded',
  },
  'survey.approve': {
    describeOutcome: (figureText) => `Accept approves ${figureText}. That is final.`,
    successMessage: 'Survey approved',
  },
};

// The pad is half as high as wide, so in a low window this leaves room for the figure above it.
const MAX_PAD_WIDTH_PER_WINDOW_HEIGHT = 0.6;

interface SigningFormProps extends SigningSummaryProps {
  kind: SignedKind;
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
  const maxPadWidth = useWindowDimensions().height * MAX_PAD_WIDTH_PER_WINDOW_HEIGHT;
  const isTooLong = svgPath.length > LIMITS.svgPathLength;

  const acceptSignature = useAction(async () => {
    try {
      await changeSurveyStatus(context, survey, buildSignedAction(kind, svgPath, calculation));
    } catch (error) {
      // A refusal means that what this screen displays is outdated.
      if (error instanceof DomainError) navigation.goBack();
      throw error;
    }
    context.device.haptics.playFeedback('success');
    showToast(OUTCOME_TEXTS[kind].successMessage);
    navigation.goBack();
  });

  return (
    <>
      <View className="shrink">
        <SigningSummary survey={survey} calculation={calculation} refusedTonnes={refusedTonnes} />
      </View>
      {/* The pad stays outside the scroll view, which would take its gesture. */}
      <View className="w-full max-w-2xl grow self-center px-4 pb-2">
        <SignaturePad
          svgPath={svgPath}
          signerName={member.name}
          maxWidth={maxPadWidth}
          onPoint={addPoint}
          onStrokeEnd={endStroke}
        />
        <AppText
          variant="detail"
          color={isTooLong ? 'danger' : 'muted'}
          className="pt-1 text-center"
          accessibilityLiveRegion="polite"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {isTooLong
            ? 'This drawing is too long. Clear it and sign again.'
            : OUTCOME_TEXTS[kind].describeOutcome(formatMainFigure(calculation))}
        </AppText>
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
