import type { TableGrid } from '../types/tableImport';

import { getGridColumns } from './columns';
import { isColumnBlock, type ColumnPair } from './isColumnBlock';
import type { ColumnProfile } from './selectColumns';

interface Candidate {
  draft: ColumnProfile;
  displacement: ColumnProfile;
}

function getColumnDistance({ draft, displacement }: Candidate): number {
  return Math.abs(displacement.index - draft.index);
}

/** Lists the columns that may form a block before the displacement of `pair`, adjacent ones first. */
function listCandidates(profiles: ColumnProfile[], pair: ColumnPair): Candidate[] {
  const leftProfiles = profiles.filter(({ index }) => index < pair.displacementColumnIndex);
  return leftProfiles
    .filter(({ index }) => index <= pair.draftColumnIndex)
    .flatMap((first, firstIndex) =>
      leftProfiles.slice(firstIndex + 1).flatMap((second) => [
        { draft: first, displacement: second },
        { draft: second, displacement: first },
      ]),
    )
    .sort((left, right) => getColumnDistance(left) - getColumnDistance(right));
}

/**
 * Columns are suggested one by one, which pairs the first block's drafts with the last block's
 * displacements. Returns the first block's pair in that case, and otherwise `pair` itself.
 */
export function alignColumnPair(
  grid: TableGrid,
  profiles: ColumnProfile[],
  pair: ColumnPair,
): ColumnPair {
  const columns = getGridColumns(grid);
  for (const { draft, displacement } of listCandidates(profiles, pair)) {
    const offset = pair.displacementColumnIndex - displacement.index;
    const blockDraft = profiles.find(({ index }) => index === draft.index + offset);
    // A row counter and a draft could otherwise pass for a block before a volume and a weight.
    const hasSameStep = blockDraft?.step.toPrecision(3) === draft.step.toPrecision(3);
    if (draft.index !== pair.draftColumnIndex && !hasSameStep) continue;

    const blockPair = {
      ...pair,
      draftColumnIndex: draft.index,
      displacementColumnIndex: displacement.index,
    };
    if (isColumnBlock(grid, columns, blockPair, offset)) return blockPair;
  }
  return pair;
}
