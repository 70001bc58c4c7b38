import { toDecimal, type Decimal } from '../numbers/decimal';
import type { TankSounding } from '../types/readings';

export const DEFAULT_LIQUID_DENSITY = 1;

/** Returns the exact weight of `tank`, or null unless it has exactly one of weight and volume. */
export function calculateTankTonnes(tank: TankSounding): Decimal | null {
  if (tank.volumeM3 === null) return tank.tonnes === null ? null : toDecimal(tank.tonnes);
  if (tank.tonnes !== null) return null;
  return toDecimal(tank.volumeM3).times(tank.liquidDensity ?? DEFAULT_LIQUID_DENSITY);
}

export function hasAllTankWeights(tanks: TankSounding[]): boolean {
  return tanks.every((tank) => (tank.tonnes === null) !== (tank.volumeM3 === null));
}

/** Returns the exact total of the `tanks` that have a weight. */
export function sumTankTonnes(tanks: TankSounding[]): Decimal {
  return tanks.reduce((total, tank) => total.plus(calculateTankTonnes(tank) ?? 0), toDecimal(0));
}

/** Returns the key that matches one tank across two surveys: its name without case or spacing. */
export function getTankKey(tank: TankSounding): string {
  return tank.tankName.replace(/\s/g, '').toLowerCase();
}
