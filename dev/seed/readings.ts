import {
  calculateCargo,
  type Drafts,
  type SurveyFields,
  type SurveyReferences,
  type TankSounding,
} from '@bargemark/domain';
import { randomUUID } from 'node:crypto';

import { roundNumber } from './fleet';
import type { Random } from './random';

const TANKS = [
  { tankName: 'Fore peak', areaM2: 22, liquidDensity: 1 },
  { tankName: 'Aft peak', areaM2: 28, liquidDensity: 1 },
  { tankName: 'Gas oil', areaM2: 6, liquidDensity: 0.85 },
];

/** Returns centimetre readings around `meanDraft`, with a little trim by the stern and list. */
export function generateDrafts(meanDraft: number, random: Random): Drafts {
  const halfTrim = random(0.01, 0.06);
  const halfList = random(-0.012, 0.012);
  const readMark = (offset: number): number => roundNumber(meanDraft + offset, 2);
  return {
    fwdP: readMark(-halfTrim - halfList),
    fwdS: readMark(-halfTrim + halfList),
    midP: readMark(-halfList),
    midS: readMark(halfList),
    aftP: readMark(halfTrim - halfList),
    aftS: readMark(halfTrim + halfList),
  };
}

export function generateTanks(random: Random): TankSounding[] {
  return TANKS.map(({ tankName, areaM2, liquidDensity }) => {
    const soundingM = roundNumber(random(0.05, 0.3), 2);
    const volumeM3 = roundNumber(soundingM * areaM2, 1);
    return { id: randomUUID(), tankName, soundingM, volumeM3, liquidDensity, tonnes: null };
  });
}

/** Returns the mean draft at which `fields`, whose drafts are near it, would weigh `cargoTonnes`. */
export function estimateMeanDraft(
  fields: SurveyFields,
  references: SurveyReferences,
  cargoTonnes: number,
): number {
  const { calculation, error } = calculateCargo(fields, references);
  if (!calculation) throw new Error(`Seed readings are invalid: ${error?.message}`);

  const { meanDraft, tonnesPerCm } = calculation.current;
  return meanDraft + (cargoTonnes - (calculation.cargoTonnes ?? 0)) / tonnesPerCm / 100;
}
