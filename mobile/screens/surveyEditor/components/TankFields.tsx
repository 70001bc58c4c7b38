import { LIMITS } from '@bargemark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WrappingRow } from '../../../components/layout/WrappingRow';
import { NUMBER_FORMATS } from '../../../services/editor/formFields';
import {
  getTankLabel,
  hasTankReadings,
  parseTankValues,
  type TankNumberField,
  type TankValues,
} from '../../../services/editor/tankForm';
import type { ChangeField } from '../hooks/useSurveyForm';

import { EditorField } from './EditorField';
import { TankControls } from './TankControls';

export interface TankFieldsProps {
  values: TankValues;
  index: number;
  /** True for the tank that was just added, whose name takes the focus. */
  isAdded: boolean;
  changeField: ChangeField;
}

export function TankFields({ values, index, isAdded, changeField }: TankFieldsProps): ReactElement {
  const { errors } = parseTankValues(values);
  const tankLabel = getTankLabel(values, index);
  const isByVolume = values.measure === 'volume';

  function renderNumberField(field: TankNumberField, label: string, hint?: string): ReactElement {
    return (
      <EditorField
        path={`tanks.${index}.${field}`}
        label={label}
        accessibilityLabel={`${label} of ${tankLabel}`}
        unit={NUMBER_FORMATS[field].unit}
        value={values[field]}
        error={errors[field]}
        hint={values[field] === '' ? hint : undefined}
        changeField={changeField}
      />
    );
  }

  return (
    <View className="gap-3 px-4 pb-4">
      <EditorField
        path={`tanks.${index}.tankName`}
        label="Tank name"
        accessibilityLabel={`Name of tank ${index + 1}`}
        autoFocus={isAdded && values.tankName === ''}
        maxLength={LIMITS.nameLength}
        value={values.tankName}
        error={errors.tankName}
        changeField={changeField}
      />
      <TankControls
        id={values.id}
        measure={values.measure}
        index={index}
        tankLabel={tankLabel}
        hasReadings={hasTankReadings(values)}
        changeField={changeField}
      />
      <WrappingRow>
        {renderNumberField('soundingM', 'Sounding')}
        {isByVolume
          ? renderNumberField('volumeM3', 'Volume')
          : renderNumberField('tonnes', 'Weight')}
      </WrappingRow>
      {isByVolume && renderNumberField('liquidDensity', 'Density', 'Blank counts as 1.000 t/m³')}
    </View>
  );
}
