import { formatExactNumber, type Calculation, type LoadCondition } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/ui/AppText';
import { FigureTable } from '../../../components/ui/FigureTable';
import { Section } from '../../../components/ui/Section';
import {
  describeAssumedDensity,
  DISPLACEMENT_LINES,
  getConditionColumns,
  UNROUNDED_NOTE,
} from '../../../utils/calculationLines';

interface DisplacementSectionProps {
  calculation: Calculation;
  loadCondition: LoadCondition;
}

export function DisplacementSection({
  calculation,
  loadCondition,
}: DisplacementSectionProps): ReactElement {
  const columns = getConditionColumns(loadCondition, calculation.current, calculation.light);
  return (
    <Section title="Displacement">
      <FigureTable
        columns={columns.map(({ label }) => label)}
        rows={DISPLACEMENT_LINES.map(({ name, unit, minDecimalCount, isEmphasized, getValue }) => ({
          label: `${name}, ${unit}`,
          values: columns.map(({ source }) =>
            formatExactNumber(getValue(source, calculation), minDecimalCount),
          ),
          isEmphasized,
        }))}
      />
      <AppText variant="detail" color="muted">
        Displacement = tonnes from the table × water density / table density. {UNROUNDED_NOTE}{' '}
        {describeAssumedDensity(calculation)}
      </AppText>
    </Section>
  );
}
