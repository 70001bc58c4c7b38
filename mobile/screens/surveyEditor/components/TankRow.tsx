import { calculateTankTonnes } from '@bargemark/domain';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { getTankLabel, parseTankValues } from '../../../services/editor/tankForm';
import { formatTankReading, formatTankWeight } from '../../../utils/formatSurvey';

import { TankFields, type TankFieldsProps } from './TankFields';

/** One line for a tank, which opens to its fields. A tank without a weight starts open. */
export const TankRow = memo(function TankRow(props: TankFieldsProps): ReactElement {
  const { values, index } = props;
  const { tank, hasErrors } = parseTankValues(values);
  const [isExpanded, setIsExpanded] = useState(() => calculateTankTonnes(tank) === null);
  return (
    <View className={index > 0 ? 'border-t border-mutedTint' : ''}>
      <TouchableRipple
        accessibilityRole="button"
        accessibilityState={{ expanded: isExpanded }}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View className="min-h-12 flex-row items-center gap-2 py-2 pl-4 pr-3">
          <AppText color="muted" className="flex-1" numberOfLines={3}>
            {formatTankReading({ ...tank, tankName: getTankLabel(values, index) })}
          </AppText>
          <AppText variant="strong" color={hasErrors ? 'danger' : 'text'}>
            {hasErrors ? 'Not valid' : formatTankWeight(tank)}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
        </View>
      </TouchableRipple>
      {isExpanded && <TankFields {...props} />}
    </View>
  );
});
