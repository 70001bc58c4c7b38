import type { SurveyFields } from '@bargemark/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Surveys: undefined;
  Profile: undefined;
};

type AuthParamList = {
  SignIn: { code?: string; email?: string } | undefined;
  /** The parameters come from an invitation link. */
  CreateAccount: { code?: string; email?: string } | undefined;
};

type SurveyParamList = {
  /** Opens the editor or the review. With `initialFields`, it starts a new survey. */
  Survey: { surveyId: string; initialFields?: SurveyFields };
  Calculation: { surveyId: string };
  /** `refusedTonnes` is the figure of an earlier signature that the server refused. */
  Signature: { surveyId: string; refusedTonnes?: number };
  SendBack: { surveyId: string; comment?: string };
  Sync: undefined;
  Conflict: { conflictId: string };
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  SurveyParamList;

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
