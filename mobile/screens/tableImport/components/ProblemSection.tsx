import type { ImportProblem } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/feedback/Notice';
import { AppText } from '../../../components/ui/AppText';
import { Section } from '../../../components/ui/Section';
import { formatCount } from '../../../utils/formatText';
import { describeImportProblem } from '../importTexts';

import { ExpandableList } from './ExpandableList';

interface ProblemSectionProps {
  problems: ImportProblem[];
}

export function ProblemSection({ problems }: ProblemSectionProps): ReactElement {
  return (
    <Section title={`${formatCount(problems.length, 'problem')} to correct`}>
      <AppText variant="detail" color="muted">
        Check the columns above, or correct the spreadsheet and import it again.
      </AppText>
      <ExpandableList
        items={problems}
        renderItem={(problem) => (
          <Notice
            tone="danger"
            title={'rowNumber' in problem ? `Row ${problem.rowNumber}` : undefined}
            message={describeImportProblem(problem)}
          />
        )}
      />
    </Section>
  );
}
