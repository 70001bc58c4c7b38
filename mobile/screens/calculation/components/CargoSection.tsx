import { formatNumber, formatTonnes, type Calculation } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { RowCard } from '../../../components/ui/RowCard';
import { Section } from '../../../components/ui/Section';
import { ValueRow } from '../../../components/ui/ValueRow';
import { formatDeduction } from '../../../utils/calculationLines';
import { formatIntermediateTonnes } from '../../../utils/formatSurvey';

interface CargoSectionProps {
  calculation: Calculation;
}

export function CargoSection({ calculation }: CargoSectionProps): ReactElement | null {
  const { current, light, tankDeductTonnes, cargoTonnes } = calculation;
  if (cargoTonnes === null) return null;

  const tanksLabel = light
    ? `Tanks (${formatNumber(current.tankTonnes, 3)} − ${formatNumber(light.tankTonnes, 3)})`
    : 'Tanks';
  return (
    <Section title="Cargo">
      <RowCard>
        <ValueRow
          label="Loaded displacement"
          value={formatIntermediateTonnes(current.displacementTonnes)}
        />
        <ValueRow
          label="Light displacement"
          value={light ? `${formatDeduction(light.displacementTonnes)} t` : 'Not deducted'}
        />
        <ValueRow label={tanksLabel} value={`${formatDeduction(tankDeductTonnes)} t`} />
        <ValueRow label="Cargo" value={formatTonnes(cargoTonnes)} />
      </RowCard>
    </Section>
  );
}
