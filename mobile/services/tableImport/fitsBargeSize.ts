import type { BargeFields, DisplacementRow } from '@bargemark/domain';

// The bounds are wide enough for any hull and density. A wrong unit is off by 100 or 1,000.
const MAX_DRAFT_PER_DEPTH = 2;
const MIN_BLOCK_COEFFICIENT = 0.3;
const MAX_BLOCK_COEFFICIENT = 1.2;

/** Returns whether a hull with the dimensions of `barge` can displace `tonnes` at `draftM`. */
export function fitsBargeSize({ draftM, tonnes }: DisplacementRow, barge: BargeFields): boolean {
  const blockCoefficient = tonnes / (barge.length * barge.breadth * draftM);
  return (
    draftM <= barge.depth * MAX_DRAFT_PER_DEPTH &&
    blockCoefficient >= MIN_BLOCK_COEFFICIENT &&
    blockCoefficient <= MAX_BLOCK_COEFFICIENT
  );
}
