import {
  calculateTankTonnes,
  DEFAULT_LIQUID_DENSITY,
  DRAFT_FIELDS,
  formatExactNumber,
  type TankSounding,
} from '@bargemark/domain';
import type { Worksheet } from 'exceljs';

import { DRAFT_LABELS } from '../../../constants/labels';
import { DISPLACEMENT_LINES } from '../../../utils/calculationLines';
import type { SurveyReport } from '../report/reportTypes';
import {
  addSectionTitle,
  addTableRow,
  addTextRow,
  type CellContent,
  type RowStyle,
} from '../workbookLayout';

/** Returns a cell whose format shows every decimal of `value`, and at least `minDecimalCount`. */
function buildExactCell(value: number | null, minDecimalCount: number): CellContent {
  if (value === null) return null;
  const [, decimals = ''] = formatExactNumber(value, minDecimalCount).split('.');
  return { value, decimalCount: decimals.length };
}

export function addFigureRow(
  sheet: Worksheet,
  name: string,
  unit: string,
  figures: CellContent[],
  style?: RowStyle,
): void {
  const unitCell = addTableRow(sheet, [name, unit, ...figures], style).getCell(2);
  unitCell.alignment = { ...unitCell.alignment, horizontal: 'right' };
}

export function addDrafts(sheet: Worksheet, { conditions }: SurveyReport): void {
  addSectionTitle(sheet, 'Drafts');
  addTableRow(sheet, ['Mark', 'Unit', ...conditions.map(({ label }) => label)], 'header');
  for (const field of DRAFT_FIELDS) {
    const drafts = conditions.map(({ readings }) => buildExactCell(readings[field], 2));
    addFigureRow(sheet, DRAFT_LABELS[field], 'm', drafts);
  }
}

function buildTankCells(tank: TankSounding): CellContent[] {
  const tonnes = calculateTankTonnes(tank);
  const density = tank.volumeM3 === null ? null : (tank.liquidDensity ?? DEFAULT_LIQUID_DENSITY);
  return [
    buildExactCell(tank.soundingM, 2),
    buildExactCell(tank.volumeM3, 3),
    buildExactCell(density, 3),
    tonnes && { value: tonnes.toNumber(), decimalCount: 3 },
  ];
}

export function addTanks(sheet: Worksheet, { conditions, tankRows }: SurveyReport): void {
  addSectionTitle(sheet, 'Tanks');
  if (tankRows.length === 0) addTextRow(sheet, 'No tanks were measured.');
  conditions.forEach(({ label, readings }, conditionIndex) => {
    if (readings.tanks.length === 0) return;
    const titles = [label, 'Sounding, m', 'Volume, m³', 'Density, t/m³', 'Weight, t'];
    addTableRow(sheet, titles, 'header');
    for (const { name, soundings } of tankRows) {
      const tank = soundings[conditionIndex];
      if (tank) addTableRow(sheet, [name, ...buildTankCells(tank)]);
    }
  });
}

export function addCalculation(
  sheet: Worksheet,
  { conditions, calculation, method }: SurveyReport,
): void {
  addSectionTitle(sheet, 'Calculation');
  addTableRow(sheet, ['Line', 'Unit', ...conditions.map(({ label }) => label)], 'header');
  for (const { name, unit, minDecimalCount, isEmphasized, getValue } of DISPLACEMENT_LINES) {
    const figures = conditions.map(({ steps }) =>
      buildExactCell(getValue(steps, calculation), minDecimalCount),
    );
    addFigureRow(sheet, name, unit, figures, isEmphasized ? 'total' : 'body');
  }
  const tankTotals = conditions.map(({ steps }) => buildExactCell(steps.tankTonnes, 3));
  addFigureRow(sheet, 'Tanks', 't', tankTotals);

  for (const { label, reference } of conditions) {
    if (reference !== null) addTextRow(sheet, `${label} survey: ${reference}.`, 'note');
  }
  addTextRow(sheet, method, 'note');
}

export function addCargo(sheet: Worksheet, { calculation, result }: SurveyReport): void {
  const { light, displacementDifferenceTonnes, tankDeductTonnes, cargoTonnes } = calculation;
  if (cargoTonnes === null) return;

  const displacementName = light ? 'Difference in displacement' : 'Loaded displacement';
  addSectionTitle(sheet, 'Cargo');
  addFigureRow(sheet, displacementName, 't', [buildExactCell(displacementDifferenceTonnes, 3)]);
  addFigureRow(sheet, 'Tanks deducted', 't', [{ value: tankDeductTonnes, decimalCount: 3 }]);
  addFigureRow(sheet, 'Cargo', 't', [buildExactCell(cargoTonnes, 2)], 'total');
  if (result.caveat !== null) addTextRow(sheet, result.caveat, 'note');
}
