import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DateRangePicker } from '../../../components/form/DateRangePicker';
import { FilterChip } from '../../../components/form/FilterChip';
import { OptionPicker, type Option } from '../../../components/form/OptionPicker';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useMember } from '../../../hooks/useServices';
import { listClients } from '../../../services/organization/clientQueries';
import { formatDateSelection } from '../../../utils/dateRange';
import type { ListFilters } from '../hooks/useSurveyList';
import { ROLE_STATUS_FILTERS, STATUS_FILTER_LABELS } from '../statusFilters';

interface OptionFilterProps<Value extends string> {
  name: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

interface FilterBarProps {
  filters: ListFilters;
  onChange: (changes: Partial<ListFilters>) => void;
}

function OptionFilter<Value extends string>({
  name,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>): ReactElement {
  const valueText = options.find((option) => option.value === value)?.label;
  return (
    <OptionPicker<Value | ''>
      label={name}
      options={[{ value: '', label: `Any ${name.toLowerCase()}` }, ...options]}
      value={value ?? ''}
      onChange={(chosenValue) => onChange(chosenValue === '' ? null : chosenValue)}
      renderTrigger={(openPicker) => (
        <FilterChip name={name} valueText={valueText} onPress={openPicker} />
      )}
    />
  );
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
  const { role } = useMember();
  const { data: clients = [] } = useDatabaseQuery(['clients'], listClients);
  const dateText = filters.dateRange ? formatDateSelection(filters.dateRange) : undefined;
  return (
    <View className="flex-row flex-wrap gap-2">
      <OptionFilter
        name="Status"
        options={ROLE_STATUS_FILTERS[role].map((value) => ({
          value,
          label: STATUS_FILTER_LABELS[value],
        }))}
        value={filters.statusFilter}
        onChange={(statusFilter) => onChange({ statusFilter })}
      />
      {role !== 'client' && (
        <OptionFilter
          name="Client"
          options={clients.map(({ id, name }) => ({ value: id, label: name }))}
          value={filters.clientId}
          onChange={(clientId) => onChange({ clientId })}
        />
      )}
      <DateRangePicker
        value={filters.dateRange}
        onChange={(dateRange) => onChange({ dateRange })}
        renderTrigger={(openPicker) => (
          <FilterChip name="Date" valueText={dateText} onPress={openPicker} />
        )}
      />
    </View>
  );
}
