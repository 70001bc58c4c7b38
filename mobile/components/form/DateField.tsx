import { LIMITS } from '@bargemark/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { COLORS } from '../../constants/colors';
import { formatDate, toCalendarDate } from '../../utils/formatDate';
import { AppDialog } from '../feedback/AppDialog';
import { ActionButton } from '../ui/ActionButton';

import { FieldButton } from './FieldButton';

const MINIMUM_DATE = new Date(LIMITS.minYear, 0, 1);
const MAXIMUM_DATE = new Date(LIMITS.maxYear, 11, 31);

interface DateFieldProps {
  label: string;
  /** A calendar date, YYYY-MM-DD. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

export function DateField({ label, value, onChange, error }: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  const pickerProps = {
    value: parseISO(value),
    minimumDate: MINIMUM_DATE,
    maximumDate: MAXIMUM_DATE,
    onValueChange: (_event: unknown, date: Date) => onChange(toCalendarDate(date)),
  };

  function handlePress(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsOpen(true);
  }

  function handleClose(): void {
    setIsOpen(false);
  }

  return (
    <>
      <FieldButton
        label={label}
        valueText={formatDate(value)}
        icon="calendar-month-outline"
        error={error}
        onPress={handlePress}
      />
      {isOpen && (
        <AppDialog
          title={label}
          onDismiss={handleClose}
          actions={<ActionButton mode="contained" label="Done" onPress={handleClose} />}
        >
          <DateTimePicker
            {...pickerProps}
            display="inline"
            themeVariant="light"
            accentColor={COLORS.primary}
            style={{ alignSelf: 'center' }}
          />
        </AppDialog>
      )}
    </>
  );
}
