import type { TankSounding } from '@bargemark/domain';
import type { ReactElement } from 'react';

import { RowCard } from '../../../components/ui/RowCard';
import { Section } from '../../../components/ui/Section';
import { ValueRow } from '../../../components/ui/ValueRow';
import { formatTankReading, formatTankWeight } from '../../../utils/formatSurvey';

interface TanksSectionProps {
  title: string;
  tanks: TankSounding[];
}

export function TanksSection({ title, tanks }: TanksSectionProps): ReactElement | null {
  if (tanks.length === 0) return null;
  return (
    <Section title={title}>
      <RowCard>
        {tanks.map((tank) => (
          <ValueRow key={tank.id} label={formatTankReading(tank)} value={formatTankWeight(tank)} />
        ))}
      </RowCard>
    </Section>
  );
}
