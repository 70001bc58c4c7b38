import type { DisplacementUnit, DraftUnit, GridColumn } from '@bargemark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldButton } from '../../../components/form/FieldButton';
import { OptionPicker } from '../../../components/form/OptionPicker';
import { AppText } from '../../../components/ui/AppText';
import { joinDetails } from '../../../utils/formatText';

type ColumnUnit = DraftUnit | DisplacementUnit;

const UNIT_LABELS: Record<ColumnUnit, string> = { m: 'm', cm: 'cm', t: 't', m3: 'm³' };

interface ColumnFieldProps<Unit extends ColumnUnit> {
  label: string;
  columns: GridColumn[];
  units: readonly Unit[];
  columnIndex: number;
  unit: Unit;
  onChange: (columnIndex: number, unit: Unit) => void;
}

/** Chooses a column and its unit in one step. */
export function ColumnField<Unit extends ColumnUnit>({
  label,
  columns,
  units,
  columnIndex,
  unit,
  onChange,
}: ColumnFieldProps<Unit>): ReactElement {
  const options = columns.flatMap((column) =>
    units.map((optionUnit) => {
      const name = `Column ${column.letter}, ${UNIT_LABELS[optionUnit]}`;
      const value = `${column.index} ${optionUnit}`;
      return { value, label: joinDetails(name, column.header), name, column, unit: optionUnit };
    }),
  );
  const selectedValue = `${columnIndex} ${unit}`;
  const selectedOption = options.find(({ value }) => value === selectedValue);

  function handleChange(chosenValue: string): void {
    const option = options.find(({ value }) => value === chosenValue);
    if (option) onChange(option.column.index, option.unit);
  }

  return (
    <View>
      <OptionPicker
        label={label}
        options={options}
        value={selectedValue}
        onChange={handleChange}
        renderTrigger={(openPicker) => (
          <FieldButton label={label} valueText={selectedOption?.name} onPress={openPicker} />
        )}
      />
      {selectedOption?.column.header ? (
        <AppText variant="detail" color="muted" className="px-1 pt-1" numberOfLines={2}>
          {selectedOption.column.header}
        </AppText>
      ) : null}
    </View>
  );
}
