import {
  calculateTankTonnes,
  DEFAULT_LIQUID_DENSITY,
  formatExactNumber,
  formatNumber,
  STATION_FIELDS,
  STATIONS,
  type DisplacementCalculation,
  type DisplacementRow,
  type TankSounding,
} from '@bargemark/domain';

import { BLANK_VALUE, STATION_LABELS } from '../../../constants/labels';
import { formatDeduction } from '../../../utils/calculationLines';
import type { SurveyReport } from '../report/reportTypes';

import {
  html,
  renderLongSection,
  renderSection,
  renderUserText,
  splitIntoChunks,
  type Markup,
  type MarkupContent,
} from './markup';

/** A label, then the figures. */
type TableRow = MarkupContent[];

// WebKit neither repeats a table's header nor keeps a row on one page, so tanks form short tables.
const TANKS_PER_TABLE = 10;

function renderTable(columnTitles: string[], rows: TableRow[]): Markup {
  const headerCells = ['', ...columnTitles].map((title) => html`<th>${title}</th>`);
  const bodyRows = rows.map(
    ([label, ...figures]) =>
      html`<tr>
        <th>${label}</th>
        ${figures.map((figure) => html`<td>${figure}</td>`)}
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}

function renderStrong(text: string): Markup {
  return html`<strong>${text}</strong>`;
}

export function renderDrafts({ conditions }: SurveyReport): Markup {
  const titles = conditions.flatMap(({ label }) =>
    ['port', 'starboard', 'mean'].map((column) => `${label} ${column}`),
  );
  const stationRows = STATIONS.map((station) => [
    STATION_LABELS[station],
    ...conditions.flatMap(({ readings, steps }) => [
      formatExactNumber(readings[STATION_FIELDS[station].port], 2),
      formatExactNumber(readings[STATION_FIELDS[station].starboard], 2),
      formatExactNumber(steps[`${station}Mean`], 3),
    ]),
  ]);
  const meanRow = [
    '(F + 6M + A) / 8',
    ...conditions.flatMap(({ steps }) => ['', '', renderStrong(formatNumber(steps.meanDraft, 3))]),
  ];
  const table = renderTable(titles, [...stationRows, meanRow]);
  return renderSection('Drafts in metres', html`<div class="drafts">${table}</div>`);
}

function renderTankCells(tank: TankSounding | null): MarkupContent[] {
  const tonnes = tank && calculateTankTonnes(tank);
  if (!tonnes) return [BLANK_VALUE, BLANK_VALUE];

  const { soundingM, volumeM3, liquidDensity } = tank;
  const density = formatExactNumber(liquidDensity ?? DEFAULT_LIQUID_DENSITY, 3);
  const factors = volumeM3 !== null && `${formatExactNumber(volumeM3, 0)} m³ × ${density} = `;
  return [
    soundingM === null ? BLANK_VALUE : formatExactNumber(soundingM, 2),
    html`<small>${factors}</small>${formatNumber(tonnes.toNumber(), 3)}`,
  ];
}

export function renderTanks({ conditions, tankRows }: SurveyReport): MarkupContent {
  if (tankRows.length === 0) return renderSection('Tanks', html`<p>No tanks were measured.</p>`);

  const titles = conditions.flatMap(({ label }) => [`${label} sounding, m`, `${label} weight, t`]);
  const rows = tankRows.map(({ name, soundings }) => [
    renderUserText(name),
    ...soundings.flatMap(renderTankCells),
  ]);
  const tables = splitIntoChunks(rows, TANKS_PER_TABLE).map(
    (chunk) => html`<div class="tanks">${renderTable(titles, chunk)}</div>`,
  );
  return renderLongSection('Tanks', tables);
}

function formatTableRow({ draftM, tonnes }: DisplacementRow): string {
  return `${formatExactNumber(draftM, 2)} → ${formatExactNumber(tonnes, 3)}`;
}

function buildCalculationRows({ conditions, calculation }: SurveyReport): TableRow[] {
  const { light, tableDensity, displacementDifferenceTonnes, cargoTonnes } = calculation;
  const buildRow = (
    label: string,
    formatSteps: (steps: DisplacementCalculation) => string,
  ): TableRow => [label, ...conditions.map(({ steps }) => formatSteps(steps))];

  const lookupRows = [
    buildRow('Table row below, m → t', (steps) => formatTableRow(steps.lowerRow)),
    buildRow('Table row above, m → t', (steps) => formatTableRow(steps.upperRow)),
    buildRow('Immersion, t/cm', (steps) => formatNumber(steps.tonnesPerCm, 3)),
    buildRow('Displacement from table, t', (steps) => formatNumber(steps.tableTonnes, 3)),
    buildRow('Water density / table density, t/m³', (steps) =>
      [steps.waterDensity, tableDensity].map((value) => formatExactNumber(value, 4)).join(' / '),
    ),
  ];
  const displacementRow = buildRow('Displacement, t', (steps) =>
    formatNumber(steps.displacementTonnes, 3),
  );
  const tankRow = buildRow('Tanks, t', (steps) => formatNumber(steps.tankTonnes, 3));
  if (cargoTonnes === null) return [...lookupRows, displacementRow, tankRow];

  const deduction = formatDeduction(calculation.tankDeductTonnes);
  const cargoLabel = renderStrong('Cargo, t');
  const cargo = renderStrong(formatNumber(cargoTonnes, 2));
  if (!light) return [...lookupRows, displacementRow, ['Tanks, t', deduction], [cargoLabel, cargo]];
  return [
    ...lookupRows.map((row) => [...row, '']),
    [...displacementRow, formatNumber(displacementDifferenceTonnes, 3)],
    [...tankRow, deduction],
    [cargoLabel, '', '', cargo],
  ];
}

export function renderCalculation(report: SurveyReport): Markup {
  const titles = report.conditions.map(({ label, reference }) =>
    reference === null ? label : `${label} (${reference})`,
  );
  if (report.calculation.light) titles.push('Difference');
  return renderSection(
    'Calculation',
    html`<div class="calculation">
      ${renderTable(titles, buildCalculationRows(report))}
      <p class="note">${report.method}</p>
    </div>`,
  );
}
