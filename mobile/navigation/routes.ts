import type { SurveyFields } from '@bargemark/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from './accountRoutes';
import type { AdminParamList } from './adminRoutes';

export type TabParamList = {
  Surveys: undefined;
  Compare: undefined;
  Reports: undefined;
  Admin: undefined;
  Notifications: undefined;
  Profile: undefined;
};

type SurveyParamList = {
  /** Opens the editor or the review. With `initialFields`, it starts a new survey. */
  Survey: { surveyId: string; initialFields?: SurveyFields };
  Calculation: { surveyId: string };
  /** `refusedTonnes` is the figure of an earlier signature that the server refused. */
  Signature: { surveyId: string; refusedTonnes?: number };
  SendBack: { surveyId: string; comment?: string };
  Photos: { surveyId: string };
  PhotoViewer: { surveyId: string; photoId: string };
  Export: { surveyId: string };
  CompareSurvey: { surveyId: string };
  Sync: undefined;
  Conflict: { conflictId: string };
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AdminParamList &
  SurveyParamList;

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
