import {
  calculateTankTonnes,
  DEFAULT_LIQUID_DENSITY,
  calculateTonnesDifference,
  formatDifferencePercent,
  formatExactNumber,
  formatNumber,
  formatSignedNumber,
  formatTonnes,
  toDecimal,
  type Calculation,
  type Dimensions,
  type Survey,
  type TankSounding,
} from '@bargemark/domain';

import { BLANK_VALUE, SURVEY_TYPE_LABELS } from '../constants/labels';

import { joinDetails } from './formatText';

export function getBargeName({ bargeName }: Pick<Survey, 'bargeName'>): string {
  return bargeName ?? 'No barge';
}

/** Returns the place name without its country: `Duisburg` for `Duisburg, Germany`. */
export function getTownName({ placeName }: Pick<Survey, 'placeName'>): string | null {
  return placeName?.split(',')[0] ?? null;
}

/** Formats `survey` as `RB 204 · Loading`, with `· Light` after a light survey. */
export function formatSurveyName(
  survey: Pick<Survey, 'bargeName' | 'type' | 'loadCondition'>,
): string {
  return joinDetails(
    getBargeName(survey),
    SURVEY_TYPE_LABELS[survey.type],
    survey.loadCondition === 'light' && 'Light',
  );
}

/** Formats a measured length without rounding, as in `3.20 m`. */
export function formatMetres(lengthM: number): string {
  return `${formatExactNumber(lengthM, 2)} m`;
}

/** Formats the magnitude of `lengthM` to the millimetre, as in `9 cm` or `8.5 cm`. */
export function formatCentimetres(lengthM: number): string {
  const centimetres = toDecimal(lengthM).abs().times(100).toNumber();
  return `${formatNumber(centimetres, 1).replace(/\.0$/, '')} cm`;
}

/** Formats a displacement or a tank weight, as in `435.574 t`. */
export function formatIntermediateTonnes(tonnes: number): string {
  return `${formatNumber(tonnes, 3)} t`;
}

/** Formats the figure that people sign: the cargo, or a light survey's displacement. */
export function formatMainFigure({ cargoTonnes, current }: Calculation): string {
  return cargoTonnes === null
    ? formatIntermediateTonnes(current.displacementTonnes)
    : formatTonnes(cargoTonnes);
}

export function formatDimensions({ lengthM, breadthM, depthM }: Dimensions): string {
  const parts = [lengthM, breadthM, depthM].map((value) =>
    value === null ? BLANK_VALUE : formatExactNumber(value, 2),
  );
  return `${parts.join(' × ')} m`;
}

/** Formats a position as `51.4500° N, 6.7400° E`. */
export function formatPosition(lat: number, lng: number): string {
  const latitude = `${formatNumber(Math.abs(lat), 4)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${formatNumber(Math.abs(lng), 4)}° ${lng < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}

/** Formats a difference as `−4.70 t (−0.21%)`. */
export function formatTonnesDifference(difference: {
  differenceTonnes: number;
  percent: number | null;
}): string {
  const tonnes = `${formatSignedNumber(difference.differenceTonnes, 2)} t`;
  return difference.percent === null
    ? tonnes
    : `${tonnes} (${formatDifferencePercent(difference.percent, 2)})`;
}

/** Formats `Declared 2,235.00 t · −4.70 t (−0.21%)`; null unless both figures are present. */
export function formatDeclaredTonnes(
  cargoTonnes: number | null,
  declaredTonnes: number | null,
): string | null {
  if (cargoTonnes === null || declaredTonnes === null) return null;
  const difference = calculateTonnesDifference(cargoTonnes, declaredTonnes);
  return joinDetails(
    `Declared ${formatTonnes(declaredTonnes)}`,
    formatTonnesDifference(difference),
  );
}

export function getTankName({ tankName }: TankSounding): string {
  return tankName.trim() || 'Unnamed tank';
}

/** Formats what was measured in `tank`, as in `Fore peak · 0.18 m · 8 m³ × 0.85 t/m³`. */
export function formatTankReading(tank: TankSounding): string {
  const { soundingM, volumeM3, liquidDensity } = tank;
  return joinDetails(
    getTankName(tank),
    soundingM !== null && formatMetres(soundingM),
    volumeM3 !== null &&
      `${formatExactNumber(volumeM3, 0)} m³ × ${liquidDensity ?? DEFAULT_LIQUID_DENSITY} t/m³`,
  );
}

export function formatTankWeight(tank: TankSounding): string {
  const tonnes = calculateTankTonnes(tank);
  return tonnes ? formatIntermediateTonnes(tonnes.toNumber()) : BLANK_VALUE;
}
