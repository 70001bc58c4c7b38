import { getTankKey, type TankSounding } from '@bargemark/domain';

import { getTankName } from '../../../utils/formatSurvey';

import type { ReportTankRow } from './reportTypes';

/** Pairs the tanks of each condition by name. Every tank appears once, even if names repeat. */
export function buildTankRows(tanksByCondition: TankSounding[][]): ReportTankRow[] {
  const rowsByKey = new Map<string, ReportTankRow>();
  tanksByCondition.forEach((tanks, conditionIndex) => {
    const occurrenceCounts = new Map<string, number>();
    for (const tank of tanks) {
      const tankKey = getTankKey(tank);
      const occurrenceCount = (occurrenceCounts.get(tankKey) ?? 0) + 1;
      occurrenceCounts.set(tankKey, occurrenceCount);

      const rowKey = `${occurrenceCount} ${tankKey}`;
      const row = rowsByKey.get(rowKey) ?? {
        name: getTankName(tank),
        soundings: tanksByCondition.map(() => null),
      };
      row.soundings[conditionIndex] = tank;
      rowsByKey.set(rowKey, row);
    }
  });
  return [...rowsByKey.values()];
}
