import type { Role, Survey, SurveyStatus } from '@bargemark/domain';

import type { Tone } from '../../constants/colors';
import { STATUS_LABELS } from '../../constants/labels';
import { STATUS_STYLES, type IconName } from '../../constants/statusStyles';
import { formatDateTime } from '../../utils/formatDate';
import { joinDetails } from '../../utils/formatText';

export interface HistoryStep {
  key: string;
  title: string;
  detail: string | null;
  icon: IconName;
  tone: Tone;
  comment?: string;
  svgPath?: string;
}

const SIGNED_STYLE = { icon: 'check-circle', tone: 'success' } as const;

const STEP_TITLES = { surveyor: 'Submission', broker: 'Broker review', client: 'Client approval' };

const REMAINING_ROLES: Record<SurveyStatus, (keyof typeof STEP_TITLES)[]> = {
  draft: ['surveyor', 'broker', 'client'],
  returned: ['surveyor', 'broker', 'client'],
  submitted: ['broker', 'client'],
  forwarded: ['client'],
  approved: [],
  rejected: [],
};

function getPastSteps({ events, signatures }: Survey): HistoryStep[] {
  return events.map((event) => ({
    key: event.id,
    title: STATUS_LABELS[event.to],
    detail: joinDetails(event.actorName, formatDateTime(event.at)),
    ...(event.comment === null ? SIGNED_STYLE : STATUS_STYLES[event.to]),
    comment: event.comment ?? undefined,
    svgPath: signatures.find(({ id }) => id === event.id)?.svgPath,
  }));
}

function getRemainingSteps(survey: Survey, viewerRole: Role): HistoryStep[] {
  const actorNames = { surveyor: survey.surveyorName, broker: null, client: survey.clientName };
  return REMAINING_ROLES[survey.status].map((role, index) => {
    const step = { key: role, title: STEP_TITLES[role] };
    if (index > 0)
      return { ...step, detail: actorNames[role], icon: 'circle-outline', tone: 'muted' };

    const awaitedName = role === viewerRole ? 'you' : (actorNames[role] ?? 'a broker');
    return {
      ...step,
      detail: `Waiting for ${awaitedName}`,
      icon: 'record-circle-outline',
      tone: 'primary',
    };
  });
}

/** Returns the status changes of `survey`, followed by the steps that it still needs. */
export function getHistorySteps(survey: Survey, viewerRole: Role): HistoryStep[] {
  return [...getPastSteps(survey), ...getRemainingSteps(survey, viewerRole)];
}
