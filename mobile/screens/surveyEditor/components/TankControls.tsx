import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useConfirmation } from '../../../components/feedback/Confirmation';
import type { Option } from '../../../components/form/OptionPicker';
import { SegmentedField } from '../../../components/form/SegmentedField';
import { IconAction } from '../../../components/ui/IconAction';
import type { TankValues } from '../../../services/editor/tankForm';
import type { ChangeField } from '../hooks/useSurveyForm';

const MEASURE_OPTIONS: Option<TankValues['measure']>[] = [
  { value: 'weight', label: 'By weight' },
  { value: 'volume', label: 'By volume' },
];

interface TankControlsProps extends Pick<TankValues, 'id' | 'measure'> {
  index: number;
  tankLabel: string;
  hasReadings: boolean;
  changeField: ChangeField;
}

export const TankControls = memo(function TankControls({
  id,
  measure,
  index,
  tankLabel,
  hasReadings,
  changeField,
}: TankControlsProps): ReactElement {
  const requestConfirmation = useConfirmation();

  async function handleRemove(): Promise<void> {
    const confirmation = {
      title: 'Remove this tank?',
      message: `The readings of ${tankLabel} are deleted.`,
      confirmLabel: 'Remove tank',
    };
    if (hasReadings && !(await requestConfirmation(confirmation))) return;
    changeField('tanks', (tanks: TankValues[]) => tanks.filter((tank) => tank.id !== id));
  }

  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <SegmentedField
          options={MEASURE_OPTIONS}
          value={measure}
          onChange={(value) => changeField(`tanks.${index}.measure`, value)}
        />
      </View>
      <IconAction
        icon="trash-can-outline"
        color="danger"
        label={`Remove ${tankLabel}`}
        onPress={() => void handleRemove()}
      />
    </View>
  );
});
