import { calculateCargo, type DisplacementTable, type Drafts } from '../../src';
import {
  buildBarge,
  buildReferences,
  buildSurvey,
  buildSurveyFields,
  buildTank,
} from '../builders';

export interface CaseReadings extends Drafts {
  waterDensity: number | null;
  tankTonnes: number[];
}

export interface CalculationCase {
  table: DisplacementTable;
  loaded: CaseReadings;
  light: CaseReadings | null;
}

function convertReadings({ tankTonnes, ...readings }: CaseReadings) {
  return { ...readings, tanks: tankTonnes.map((tonnes) => buildTank({ tonnes })) };
}

export function calculateCase({ table, loaded, light }: CalculationCase) {
  const barge = buildBarge({ depth: 10, displacementTable: table });
  const linkedSurvey =
    light &&
    buildSurvey({ ...convertReadings(light), loadCondition: 'light', status: 'submitted' });
  const fields = buildSurveyFields({
    ...convertReadings(loaded),
    linkedSurveyId: linkedSurvey?.id ?? null,
  });
  return calculateCargo(fields, buildReferences({ barge, linkedSurvey }));
}
