import {
  formatNumber,
  type Calculation,
  type DisplacementCalculation,
  type LoadCondition,
} from '@bargemark/domain';

import { LOAD_CONDITION_LABELS } from '../constants/labels';

export interface DisplacementLine {
  name: string;
  unit: 'm' | 't' | 't/cm' | 't/m³';
  /** Pads the value; a stored value is never rounded again. */
  minDecimalCount: number;
  isEmphasized?: boolean;
  getValue: (steps: DisplacementCalculation, calculation: Calculation) => number;
}

/** Every step from one survey's drafts to its displacement, in the order of the calculation. */
// prettier-ignore
export const DISPLACEMENT_LINES: readonly DisplacementLine[] = [
  { name: 'Forward mean',     unit: 'm',    minDecimalCount: 3, getValue: (steps) => steps.forwardMean },
  { name: 'Midship mean',     unit: 'm',    minDecimalCount: 3, getValue: (steps) => steps.midshipMean },
  { name: 'Aft mean',         unit: 'm',    minDecimalCount: 3, getValue: (steps) => steps.aftMean },
  { name: '(F + 6M + A) / 8', unit: 'm',    minDecimalCount: 3, getValue: (steps) => steps.meanDraft, isEmphasized: true },
  { name: 'Row below',        unit: 'm',    minDecimalCount: 2, getValue: (steps) => steps.lowerRow.draftM },
  { name: 'Row below',        unit: 't',    minDecimalCount: 3, getValue: (steps) => steps.lowerRow.tonnes },
  { name: 'Row above',        unit: 'm',    minDecimalCount: 2, getValue: (steps) => steps.upperRow.draftM },
  { name: 'Row above',        unit: 't',    minDecimalCount: 3, getValue: (steps) => steps.upperRow.tonnes },
  { name: 'Immersion',        unit: 't/cm', minDecimalCount: 3, getValue: (steps) => steps.tonnesPerCm },
  { name: 'From table',       unit: 't',    minDecimalCount: 3, getValue: (steps) => steps.tableTonnes },
  { name: 'Water density',    unit: 't/m³', minDecimalCount: 4, getValue: (steps) => steps.waterDensity },
  { name: 'Table density',    unit: 't/m³', minDecimalCount: 4, getValue: (_steps, { tableDensity }) => tableDensity },
  { name: 'Displacement',     unit: 't',    minDecimalCount: 3, getValue: (steps) => steps.displacementTonnes, isEmphasized: true },
];

export const UNROUNDED_NOTE = 'Calculated from unrounded values.';

/** Returns the note on a blank water density in `calculation`, or null if each was measured. */
export function describeAssumedDensity({ current, light }: Calculation): string | null {
  const note = 'Fresh water (1.000 t/m³) is assumed';
  if (!light || light.isWaterDensityAssumed === current.isWaterDensityAssumed) {
    return current.isWaterDensityAssumed ? `${note}.` : null;
  }
  return `${note} for the ${light.isWaterDensityAssumed ? 'light' : 'loaded'} survey.`;
}

/** Returns a table's columns: `light` if a light survey was deducted, then `current`. */
export function getConditionColumns<Source>(
  loadCondition: LoadCondition,
  current: Source,
  light: Source | null | undefined,
): { label: string; source: Source }[] {
  const currentColumn = { label: LOAD_CONDITION_LABELS[loadCondition], source: current };
  return light
    ? [{ label: LOAD_CONDITION_LABELS.light, source: light }, currentColumn]
    : [currentColumn];
}

/** Formats the subtraction of `tonnes`: `− 4.400`, or `+ 8.400` if `tonnes` is negative. */
export function formatDeduction(tonnes: number): string {
  return `${tonnes < 0 ? '+' : '−'} ${formatNumber(Math.abs(tonnes), 3)}`;
}
