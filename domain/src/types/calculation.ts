import type { DisplacementRow } from './organization';
import type { Dimensions, Readings, Station } from './readings';

/** The steps from one survey's drafts to its displacement. Tonnes are rounded for display. */
export interface DisplacementCalculation {
  forwardMean: number;
  midshipMean: number;
  aftMean: number;
  meanDraft: number;
  lowerRow: DisplacementRow;
  upperRow: DisplacementRow;
  tonnesPerCm: number;
  tableTonnes: number;
  waterDensity: number;
  isWaterDensityAssumed: boolean;
  displacementTonnes: number;
  tankTonnes: number;
}

export interface LightSurveyCalculation extends DisplacementCalculation {
  surveyNumber: string | null;
  surveyDate: string;
  readings: Readings;
}

export type SurveyWarning =
  | { code: 'no_light_survey' }
  | { code: 'excessive_list'; listDegrees: number }
  | { code: 'probable_misreading'; station: Station }
  | { code: 'excessive_deflection'; deflectionM: number; limitM: number }
  | { code: 'declared_tonnes_differ'; differenceTonnes: number; percent: number | null }
  | { code: 'tank_in_one_survey'; tankNames: string[] }
  | { code: 'water_density_in_one_survey' }
  /** A null survey number stands for a survey that the server has not numbered yet. */
  | { code: 'light_survey_shared'; surveyNumbers: (string | null)[] };

/** Every intermediate value of a cargo figure. It is immutable from submission on. */
export interface Calculation {
  /** The survey's dimensions, with the barge's in place of any that are null. */
  dimensions: Dimensions;
  tableDensity: number;
  /** The survey that holds this calculation, whether it is loaded or light. */
  current: DisplacementCalculation;
  /** The linked light survey; null if none was deducted. */
  light: LightSurveyCalculation | null;
  displacementDifferenceTonnes: number;
  tankDeductTonnes: number;
  /** Null for a light survey. */
  cargoTonnes: number | null;
  warnings: SurveyWarning[];
}
