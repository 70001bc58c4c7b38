import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useDevice } from '../../hooks/useServices';
import {
  DATE_PRESETS,
  formatDateRange,
  selectDatePreset,
  type DatePresetName,
  type DateRange,
  type DateSelection,
} from '../../utils/dateRange';
import { AppDialog } from '../feedback/AppDialog';
import { ActionButton } from '../ui/ActionButton';

import { DateField } from './DateField';
import { OptionPicker, type Option } from './OptionPicker';

type Choice = DateSelection['preset'] | 'any' | 'editCustom';

const PRESET_OPTIONS = Object.entries(DATE_PRESETS).map(([name, { label }]) => ({
  value: name as DatePresetName,
  label,
}));

interface DateRangePickerProps {
  /** Null stands for any date. */
  value: DateSelection | null;
  onChange: (value: DateSelection | null) => void;
  renderTrigger: (openPicker: () => void) => ReactNode;
}

interface CustomRangeDialogProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onDismiss: () => void;
}

function CustomRangeDialog({
  initialRange,
  onApply,
  onDismiss,
}: CustomRangeDialogProps): ReactElement {
  const [from, setFrom] = useState(initialRange.from);
  const [to, setTo] = useState(initialRange.to);
  const error = to < from ? 'Choose a date on or after the first' : undefined;
  return (
    <AppDialog
      title="Choose dates"
      onDismiss={onDismiss}
      actions={
        <>
          <ActionButton mode="text" label="Cancel" onPress={onDismiss} />
          <ActionButton
            mode="contained"
            label="Apply"
            isDisabled={error !== undefined}
            onPress={() => onApply({ from, to })}
          />
        </>
      }
    >
      <View className="gap-3 px-6">
        <DateField label="From" value={from} onChange={setFrom} />
        <DateField label="To" value={to} error={error} onChange={setTo} />
      </View>
    </AppDialog>
  );
}

/** Offers the date presets and a custom range. */
export function DateRangePicker({
  value,
  onChange,
  renderTrigger,
}: DateRangePickerProps): ReactElement {
  const { clock } = useDevice();
  const [editedRange, setEditedRange] = useState<DateRange | null>(null);

  const options: Option<Choice>[] = [{ value: 'any', label: 'Any date' }, ...PRESET_OPTIONS];
  if (value?.preset === 'custom') options.push({ value: 'custom', label: formatDateRange(value) });
  options.push({ value: 'editCustom', label: 'Choose dates…' });

  function handleChoice(choice: Choice): void {
    const today = clock.getCurrentTime();
    if (choice === 'any') onChange(null);
    else if (choice === 'editCustom') setEditedRange(value ?? selectDatePreset('thisMonth', today));
    else if (choice !== 'custom') onChange(selectDatePreset(choice, today));
  }

  function handleApply(range: DateRange): void {
    setEditedRange(null);
    onChange({ ...range, preset: 'custom' });
  }

  return (
    <>
      <OptionPicker
        label="Date"
        options={options}
        value={value?.preset ?? 'any'}
        onChange={handleChoice}
        renderTrigger={renderTrigger}
      />
      {editedRange && (
        <CustomRangeDialog
          initialRange={editedRange}
          onApply={handleApply}
          onDismiss={() => setEditedRange(null)}
        />
      )}
    </>
  );
}
