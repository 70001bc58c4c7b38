import type { GridColumn, ImportSettings, TableGrid } from '../types/tableImport';

import { isNumberCell, parseCell } from './cells';
import { getCell } from './grid';
import { scoreHeader } from './headerWords';
import { getQuantile } from './quantile';

const SAMPLE_COUNT = 7;
// Wide enough for the change of slope between a hull's bottom and its deck.
const MAX_SLOPE_RATIO = 2;

export type ColumnPair = Pick<
  ImportSettings,
  'draftColumnIndex' | 'displacementColumnIndex' | 'decimalSeparator'
>;

/** A draft and a displacement in the units of the source. */
interface Point {
  draft: number;
  displacement: number;
}

function readPoints(grid: TableGrid, pair: ColumnPair, offset: number): Point[] {
  return grid.flatMap((row) => {
    const [draft = null, displacement = null] = [
      pair.draftColumnIndex,
      pair.displacementColumnIndex,
    ].map((index) => parseCell(getCell(row, index + offset), pair.decimalSeparator));
    return draft === null || displacement === null ? [] : [{ draft, displacement }];
  });
}

function calculateSlope(from: Point, to: Point): number {
  return (to.displacement - from.displacement) / (to.draft - from.draft) || 0;
}

function calculateMedianSlope(points: Point[]): number {
  const slopes = points.slice(1).map((to, index) => calculateSlope(points[index] ?? to, to));
  return getQuantile(slopes, 0.5);
}

function findNearestPoint(points: Point[], { draft }: Point): Point {
  return points.reduce((nearest, point) =>
    Math.abs(point.draft - draft) < Math.abs(nearest.draft - draft) ? point : nearest,
  );
}

/** Returns whether `blockPoints` add drafts to the curve of `points`, despite typing errors. */
function continuesCurve(points: Point[], blockPoints: Point[]): boolean {
  const drafts = new Set(points.map(({ draft }) => draft));
  const newPoints = blockPoints.filter(({ draft }) => !drafts.has(draft));
  if (points.length < 2 || newPoints.length <= blockPoints.length / 2) return false;

  const sampleInterval = Math.ceil(newPoints.length / SAMPLE_COUNT);
  const joiningSlopes = newPoints
    .filter((_, index) => index % sampleInterval === 0)
    .map((point) => calculateSlope(findNearestPoint(points, point), point));
  const slopes = [getQuantile(joiningSlopes, 0.5)];
  if (newPoints.length > 1) slopes.push(calculateMedianSlope(newPoints));

  const curveSlope = calculateMedianSlope(points);
  return slopes.every(
    (slope) => slope / curveSlope < MAX_SLOPE_RATIO && slope / curveSlope > 1 / MAX_SLOPE_RATIO,
  );
}

/**
 * A table laid out for print continues in further columns. Returns whether the columns at `offset`
 * from `pair` are such a block: they repeat its headers, or their numbers continue its curve.
 */
export function isColumnBlock(
  grid: TableGrid,
  columns: GridColumn[],
  pair: ColumnPair,
  offset: number,
): boolean {
  const { draftColumnIndex, displacementColumnIndex } = pair;
  if (Math.abs(offset) <= Math.abs(displacementColumnIndex - draftColumnIndex)) return false;

  const pairIndexes = [draftColumnIndex, displacementColumnIndex];
  const headerPairs = pairIndexes.map((index) => ({
    field: index === draftColumnIndex ? ('draftM' as const) : ('tonnes' as const),
    header: columns[index]?.header ?? '',
    blockHeader: columns[index + offset]?.header,
  }));
  if (headerPairs.some(({ blockHeader }) => blockHeader === undefined)) return false;
  // Only to the right, so that the last of several separate tables can be chosen.
  if (
    offset > 0 &&
    headerPairs.every(({ header, blockHeader }) => header && header === blockHeader)
  )
    return true;

  const namesOtherQuantity = headerPairs.some(
    ({ field, header, blockHeader }) =>
      header && blockHeader && scoreHeader(blockHeader, field) !== scoreHeader(header, field),
  );
  const firstRow = grid.find((row) =>
    pairIndexes.every((index) => isNumberCell(getCell(row, index))),
  );
  const startsInSameRow =
    firstRow && pairIndexes.some((index) => getCell(firstRow, index + offset) !== '');
  if (namesOtherQuantity || !startsInSameRow) return false;
  return continuesCurve(readPoints(grid, pair, 0), readPoints(grid, pair, offset));
}
