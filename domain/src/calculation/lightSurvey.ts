import type { LinkFault } from '../errors';
import { DRAFT_FIELDS, type Readings, type TankSounding } from '../types/readings';
import type { Survey, SurveyStatus } from '../types/survey';

/** The statuses in which a light survey can be deducted. */
export const USABLE_LIGHT_STATUSES: readonly SurveyStatus[] = [
  'submitted',
  'forwarded',
  'approved',
];

/** Returns why `linkedSurvey` cannot be deducted from a survey of `bargeId`, or null if it can. */
export function findLinkFault(
  linkedSurvey: Survey | null,
  bargeId: string | null,
): LinkFault | null {
  if (!linkedSurvey) return 'missing';
  if (linkedSurvey.loadCondition !== 'light') return 'not_light';
  if (linkedSurvey.bargeId !== bargeId) return 'other_barge';
  if (linkedSurvey.status === 'draft') return 'not_submitted';
  return USABLE_LIGHT_STATUSES.includes(linkedSurvey.status) ? null : 'sent_back';
}

export function pickReadings(source: Readings): Readings {
  const { fwdP, fwdS, midP, midS, aftP, aftS, waterDensity, tanks } = source;
  return { fwdP, fwdS, midP, midS, aftP, aftS, waterDensity, tanks };
}

/** Serializes the measurements of `tanks`, independent of their ids and order. */
function serializeTanks(tanks: TankSounding[]): string {
  return tanks
    .map((tank) =>
      JSON.stringify([
        tank.tankName,
        tank.soundingM,
        tank.volumeM3,
        tank.liquidDensity,
        tank.tonnes,
      ]),
    )
    .sort()
    .join();
}

/** Returns whether `linkedSurvey` is no longer the light survey that `survey` was signed with. */
export function hasLightSurveyChanged(survey: Survey, linkedSurvey: Survey): boolean {
  const signedReadings = survey.calculation?.light?.readings;
  if (!signedReadings) return false;
  return (
    findLinkFault(linkedSurvey, survey.bargeId) !== null ||
    DRAFT_FIELDS.some((field) => linkedSurvey[field] !== signedReadings[field]) ||
    linkedSurvey.waterDensity !== signedReadings.waterDensity ||
    serializeTanks(linkedSurvey.tanks) !== serializeTanks(signedReadings.tanks)
  );
}
