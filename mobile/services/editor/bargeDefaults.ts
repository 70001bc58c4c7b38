import { getTankKey, LIMITS, resolveDimensions, type Dimensions } from '@bargemark/domain';

import type { SqlReader } from '../../core/database/database';
import { findRecord } from '../../core/database/records';
import { selectSurveys } from '../surveys/surveyQueries';

import { formatNumberFields } from './formFields';
import { DIMENSION_FIELDS, type SurveyValues } from './surveyForm';
import { createEmptyTank, formatTankValues, hasTankReadings, parseTankValues } from './tankForm';

const NO_DIMENSIONS: Dimensions = { lengthM: null, breadthM: null, depthM: null };

/** What choosing a barge fills in. */
interface BargeDefaults {
  bargeId: string | null;
  dimensionTexts: Record<keyof Dimensions, string>;
  tankNames: string[];
}

/** Reads the dimensions of `bargeId`, and the tank names of its last survey except `surveyId`. */
export async function getBargeDefaults(
  reader: SqlReader,
  bargeId: string | null,
  surveyId: string,
): Promise<BargeDefaults> {
  const dimensions = resolveDimensions(NO_DIMENSIONS, await findRecord(reader, 'barge', bargeId));
  const [lastSurvey] = await selectSurveys(
    reader,
    'barge_id = ? AND id <> ?',
    [bargeId, surveyId],
    1,
  );
  return {
    bargeId,
    dimensionTexts: formatNumberFields(DIMENSION_FIELDS, dimensions),
    tankNames: lastSurvey?.tanks.map(({ tankName }) => tankName).filter(Boolean) ?? [],
  };
}

/** Replaces what the `previous` barge filled in with the defaults of `next`. Typed input stays. */
export function replaceBargeDefaults(
  values: SurveyValues,
  previous: BargeDefaults,
  next: BargeDefaults,
  createId: () => string,
): SurveyValues {
  if (next.bargeId === previous.bargeId) return values;

  const dimensionTexts = { ...next.dimensionTexts };
  for (const field of DIMENSION_FIELDS) {
    const isTyped = values[field] !== '' && values[field] !== previous.dimensionTexts[field];
    if (isTyped) dimensionTexts[field] = values[field];
  }

  const typedTanks = values.tanks.filter(
    (tank) => hasTankReadings(tank) || !previous.tankNames.includes(tank.tankName),
  );
  const typedKeys = typedTanks.map((tank) => getTankKey(parseTankValues(tank).tank));
  const addedTanks = next.tankNames
    .map((tankName) => createEmptyTank(createId(), tankName))
    .filter((tank) => !typedKeys.includes(getTankKey(tank)))
    .map((tank) => formatTankValues(tank));

  return {
    ...values,
    ...dimensionTexts,
    bargeId: next.bargeId,
    linkedSurveyId: null,
    tanks: [...typedTanks, ...addedTanks].slice(0, LIMITS.tankCount),
  };
}
