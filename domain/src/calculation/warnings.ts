import { toDecimal } from '../numbers/decimal';
import type { SurveyWarning } from '../types/calculation';
import {
  STATIONS,
  type Dimensions,
  type Drafts,
  type Station,
  type TankSounding,
} from '../types/readings';
import type { SurveyFields, SurveyReferences } from '../types/survey';

import {
  calculateHullAttitude,
  calculateSideDifference,
  hasAllDrafts,
  resolveDimensions,
} from './drafts';
import { findLinkFault } from './lightSurvey';
import { getTankKey } from './tanks';
import { calculateTonnesDifference } from './tonnesDifference';

export const MAX_LIST_DEGREES = 0.5;
const MAX_SIDE_DEVIATION_M = 0.08;
const LENGTH_PER_MAX_DEFLECTION = 500;

function isProbableMisreading(drafts: Drafts, station: Station): boolean {
  const sideDifference = calculateSideDifference(drafts, station);
  return STATIONS.filter((other) => other !== station).every((other) =>
    sideDifference.minus(calculateSideDifference(drafts, other)).abs().gt(MAX_SIDE_DEVIATION_M),
  );
}

function getDraftWarnings(drafts: Drafts, { lengthM, breadthM }: Dimensions): SurveyWarning[] {
  const warnings: SurveyWarning[] = STATIONS.filter((station) =>
    isProbableMisreading(drafts, station),
  ).map((station) => ({ code: 'probable_misreading', station }));

  const { listDegrees, deflectionM } = calculateHullAttitude(drafts, breadthM);
  if (listDegrees !== null && Math.abs(listDegrees) > MAX_LIST_DEGREES) {
    warnings.push({ code: 'excessive_list', listDegrees });
  }

  const limitM = lengthM ? toDecimal(lengthM).div(LENGTH_PER_MAX_DEFLECTION).toNumber() : null;
  if (limitM !== null && Math.abs(deflectionM) > limitM) {
    warnings.push({ code: 'excessive_deflection', deflectionM, limitM });
  }
  return warnings;
}

function getDeclaredTonnesWarnings(
  cargoTonnes: number | null,
  declaredTonnes: number | null,
): SurveyWarning[] {
  if (cargoTonnes === null || declaredTonnes === null) return [];
  const { exceedsTolerance, ...difference } = calculateTonnesDifference(
    cargoTonnes,
    declaredTonnes,
  );
  return exceedsTolerance ? [{ code: 'declared_tonnes_differ', ...difference }] : [];
}

/** Each of `otherTanks` matches once, because two tanks of one survey can have the same name. */
function getUnmatchedTankNames(tanks: TankSounding[], otherTanks: TankSounding[]): string[] {
  const remainingKeys = otherTanks.map(getTankKey);
  const tankNames: string[] = [];
  for (const tank of tanks) {
    const matchIndex = remainingKeys.indexOf(getTankKey(tank));
    if (matchIndex === -1) tankNames.push(tank.tankName);
    else remainingKeys.splice(matchIndex, 1);
  }
  return tankNames;
}

function getLightSurveyWarnings(
  fields: SurveyFields,
  { linkedSurvey, siblingSurveyNumbers }: SurveyReferences,
): SurveyWarning[] {
  if (fields.loadCondition === 'light') return [];
  if (fields.linkedSurveyId === null) return [{ code: 'no_light_survey' }];
  if (!linkedSurvey || findLinkFault(linkedSurvey, fields.bargeId)) return [];

  const warnings: SurveyWarning[] = [];
  const tankNames = [
    ...getUnmatchedTankNames(fields.tanks, linkedSurvey.tanks),
    ...getUnmatchedTankNames(linkedSurvey.tanks, fields.tanks),
  ];
  if (tankNames.length > 0) warnings.push({ code: 'tank_in_one_survey', tankNames });
  if ((fields.waterDensity === null) !== (linkedSurvey.waterDensity === null)) {
    warnings.push({ code: 'water_density_in_one_survey' });
  }
  if (siblingSurveyNumbers.length > 0) {
    warnings.push({ code: 'light_survey_shared', surveyNumbers: siblingSurveyNumbers });
  }
  return warnings;
}

/** Returns the findings that deserve a second look but do not block submission. */
export function getSurveyWarnings(
  fields: SurveyFields,
  references: SurveyReferences,
  cargoTonnes: number | null,
): SurveyWarning[] {
  const dimensions = resolveDimensions(fields, references.barge);
  return [
    ...(hasAllDrafts(fields) ? getDraftWarnings(fields, dimensions) : []),
    ...getDeclaredTonnesWarnings(cargoTonnes, fields.declaredTonnes),
    ...getLightSurveyWarnings(fields, references),
  ];
}
