import { roundDecimal, toDecimal, type Decimal } from '../numbers/decimal';
import type { BargeFields } from '../types/organization';
import {
  DRAFT_FIELDS,
  STATION_FIELDS,
  type Dimensions,
  type Drafts,
  type PartialDrafts,
  type Station,
} from '../types/readings';

export interface HullAttitude {
  /** Aft mean minus forward mean: positive when the barge trims aft. */
  trimM: number;
  /** Measured at midship, positive to starboard. Null without a breadth. */
  listDegrees: number | null;
  /** Midship mean minus the mean of the ends: positive is sag, negative is hog. */
  deflectionM: number;
}

export function hasAllDrafts<T extends PartialDrafts>(drafts: T): drafts is T & Drafts {
  return DRAFT_FIELDS.every((field) => drafts[field] !== null);
}

/** Returns the unrounded mean of a station's `portM` and `starboardM`. */
export function calculateStationMean(portM: number, starboardM: number): Decimal {
  return toDecimal(portM).plus(starboardM).times(0.5);
}

export function calculateStationMeans(drafts: Drafts): Record<Station, Decimal> {
  return {
    forward: calculateStationMean(drafts.fwdP, drafts.fwdS),
    midship: calculateStationMean(drafts.midP, drafts.midS),
    aft: calculateStationMean(drafts.aftP, drafts.aftS),
  };
}

/** Returns (F + 6M + A) / 8, rounded half up to millimetres. */
export function calculateMeanDraft(drafts: Drafts): number {
  const { forward, midship, aft } = calculateStationMeans(drafts);
  return roundDecimal(forward.plus(midship.times(6)).plus(aft).div(8), 3);
}

/** Returns the starboard draft minus the port draft at `station`. */
export function calculateSideDifference(drafts: Drafts, station: Station): Decimal {
  const { port, starboard } = STATION_FIELDS[station];
  return toDecimal(drafts[starboard]).minus(drafts[port]);
}

export function calculateHullAttitude(drafts: Drafts, breadthM: number | null): HullAttitude {
  const { forward, midship, aft } = calculateStationMeans(drafts);
  const sideDifferenceM = calculateSideDifference(drafts, 'midship').toNumber();
  return {
    trimM: aft.minus(forward).toNumber(),
    listDegrees: breadthM ? (Math.atan(sideDifferenceM / breadthM) * 180) / Math.PI : null,
    deflectionM: midship.minus(forward.plus(aft).times(0.5)).toNumber(),
  };
}

/** Returns the dimensions of `survey`, with those of `barge` in place of any that are null. */
export function resolveDimensions(survey: Dimensions, barge: BargeFields | null): Dimensions {
  return {
    lengthM: survey.lengthM ?? barge?.length ?? null,
    breadthM: survey.breadthM ?? barge?.breadth ?? null,
    depthM: survey.depthM ?? barge?.depth ?? null,
  };
}
