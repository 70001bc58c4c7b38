import { LIMITS } from '@bargemark/domain';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FieldMessage } from '../../../components/form/FieldMessage';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { ContentCard } from '../../../components/ui/ContentCard';
import { Section } from '../../../components/ui/Section';
import { useDevice } from '../../../hooks/useServices';
import {
  createEmptyTank,
  formatTankValues,
  type TankValues,
} from '../../../services/editor/tankForm';
import type { SurveyForm } from '../hooks/useSurveyForm';

import { TankRow } from './TankRow';

interface TanksCardProps extends Pick<SurveyForm, 'changeField'> {
  tanks: TankValues[];
}

interface AddTankButtonProps extends Pick<SurveyForm, 'changeField'> {
  isDisabled: boolean;
  onAdded: (tankId: string) => void;
}

const AddTankButton = memo(function AddTankButton({
  isDisabled,
  changeField,
  onAdded,
}: AddTankButtonProps): ReactElement {
  const { cryptography, haptics } = useDevice();

  function handlePress(): void {
    const tank = formatTankValues(createEmptyTank(cryptography.createId()));
    haptics.playFeedback('selection');
    changeField('tanks', (tanks: TankValues[]) => [...tanks, tank]);
    onAdded(tank.id);
  }

  return (
    <View className="-mr-2">
      <ActionButton
        mode="text"
        icon="plus"
        label="Add tank"
        isDisabled={isDisabled}
        onPress={handlePress}
      />
    </View>
  );
});

export const TanksCard = memo(function TanksCard({
  tanks,
  changeField,
}: TanksCardProps): ReactElement {
  const [addedTankId, setAddedTankId] = useState<string | null>(null);
  const isAtLimit = tanks.length >= LIMITS.tankCount;
  return (
    <Section
      title="Tank soundings"
      action={
        <AddTankButton isDisabled={isAtLimit} changeField={changeField} onAdded={setAddedTankId} />
      }
    >
      {isAtLimit && <FieldMessage hint={`Limit ${LIMITS.tankCount} tanks`} />}
      <ContentCard contentClassName="py-1">
        {tanks.length === 0 && (
          <AppText color="muted" className="px-4 py-2">
            No tanks. Add ballast, fuel or bilge water so that it is not counted as cargo.
          </AppText>
        )}
        {tanks.map((tank, index) => (
          <TankRow
            key={tank.id}
            values={tank}
            index={index}
            isAdded={tank.id === addedTankId}
            changeField={changeField}
          />
        ))}
      </ContentCard>
    </Section>
  );
});
