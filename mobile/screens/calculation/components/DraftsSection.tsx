import {
  DRAFT_FIELDS,
  formatExactNumber,
  type Drafts,
  type PartialDrafts,
  type Survey,
} from '@bargemark/domain';
import type { ReactElement } from 'react';

import { FigureTable } from '../../../components/ui/FigureTable';
import { Section } from '../../../components/ui/Section';
import { BLANK_VALUE, DRAFT_LABELS } from '../../../constants/labels';
import { getConditionColumns } from '../../../utils/calculationLines';

// A draft is short, so the longest label fits on one line.
const COLUMN_WEIGHTS = [0.6, 0.6];

interface DraftsSectionProps {
  survey: Survey;
  lightDrafts?: Drafts;
}

function formatDraft(draftM: number | null): string {
  return draftM === null ? BLANK_VALUE : formatExactNumber(draftM, 2);
}

export function DraftsSection({ survey, lightDrafts }: DraftsSectionProps): ReactElement {
  const columns = getConditionColumns<PartialDrafts>(survey.loadCondition, survey, lightDrafts);
  return (
    <Section title="Drafts">
      <FigureTable
        columns={columns.map(({ label }) => label)}
        columnWeights={COLUMN_WEIGHTS}
        rows={DRAFT_FIELDS.map((field) => ({
          label: `${DRAFT_LABELS[field]}, m`,
          values: columns.map(({ source }) => formatDraft(source[field])),
        }))}
      />
    </Section>
  );
}
