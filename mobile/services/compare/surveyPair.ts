import type { SurveyType } from '@bargemark/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { ComparableSurvey } from './compareQueries';

// A firm may survey only one end of a voyage, so two adjacent surveys can be months apart.
const MAX_VOYAGE_DAY_COUNT = 60;

export type SurveyPair = Partial<Record<SurveyType, ComparableSurvey>>;
export type ChosenSurveyIds = Partial<Record<SurveyType, string>>;

// The seller may order the loading survey, and the buyer the discharge survey.
function hasSameClientOrCargo(left: ComparableSurvey, right: ComparableSurvey): boolean {
  const [leftCargo, rightCargo] = [left, right].map(({ cargoName }) =>
    cargoName?.trim().toLowerCase(),
  );
  return left.clientId === right.clientId || (Boolean(leftCargo) && leftCargo === rightCargo);
}

/** Returns whether `discharge` follows `loading` with none of the barge's `surveys` between. */
export function canBeSameVoyage(
  loading: ComparableSurvey,
  discharge: ComparableSurvey,
  surveys: ComparableSurvey[],
): boolean {
  const [from, to] = [loading.surveyDate, discharge.surveyDate];
  const dayCount = differenceInCalendarDays(parseISO(to), parseISO(from));
  return (
    dayCount >= 0 &&
    dayCount <= MAX_VOYAGE_DAY_COUNT &&
    hasSameClientOrCargo(loading, discharge) &&
    !surveys.some(
      ({ status, surveyDate }) => status !== 'rejected' && from < surveyDate && surveyDate < to,
    )
  );
}

/** Several candidates remain after a repeated survey, or two calls on one day. */
function findBestCandidate(
  survey: ComparableSurvey,
  surveys: ComparableSurvey[],
): ComparableSurvey | undefined {
  const getRejectionRank = ({ status }: ComparableSurvey): number => Number(status === 'rejected');
  const getCargoDistance = ({ cargoTonnes }: ComparableSurvey): number =>
    Math.abs(cargoTonnes - survey.cargoTonnes);

  return surveys
    .filter(({ type }) => type !== survey.type)
    .filter((candidate) =>
      survey.type === 'loading'
        ? canBeSameVoyage(survey, candidate, surveys)
        : canBeSameVoyage(candidate, survey, surveys),
    )
    .sort(
      (left, right) =>
        getRejectionRank(left) - getRejectionRank(right) ||
        getCargoDistance(left) - getCargoDistance(right),
    )[0];
}

/** Returns the survey at the other end of the voyage of `survey`, among its barge's `surveys`. */
export function suggestCounterpart(
  survey: ComparableSurvey,
  surveys: ComparableSurvey[],
): ComparableSurvey | undefined {
  const candidate = findBestCandidate(survey, surveys);
  if (candidate?.surveyDate !== survey.surveyDate) return candidate;

  // A barge that discharges and loads on one day has two voyages on that date.
  const isMutual = findBestCandidate(candidate, surveys)?.surveyDate === survey.surveyDate;
  return isMutual ? candidate : undefined;
}

/** Completes `chosenIds` with the suggested counterpart, or with the latest voyage if empty. */
export function resolveSurveyPair(
  surveys: ComparableSurvey[],
  chosenIds: ChosenSurveyIds,
): SurveyPair {
  const [chosenSurvey, chosenCounterpart] = surveys.filter(
    ({ id, type }) => id === chosenIds[type],
  );
  const survey = chosenSurvey ?? surveys.find(({ type }) => type === 'discharge') ?? surveys[0];
  if (!survey) return {};

  const counterpart = chosenCounterpart ?? suggestCounterpart(survey, surveys);
  return survey.type === 'loading'
    ? { loading: survey, discharge: counterpart }
    : { loading: counterpart, discharge: survey };
}
