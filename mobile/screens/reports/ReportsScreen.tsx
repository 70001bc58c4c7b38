import { ACTIVITY_GROUPINGS, type ActivityGrouping } from '@bargemark/domain';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { Notice } from '../../components/feedback/Notice';
import { QueryState } from '../../components/feedback/QueryState';
import { DateRangePicker } from '../../components/form/DateRangePicker';
import { SegmentedField } from '../../components/form/SegmentedField';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ActionButton } from '../../components/ui/ActionButton';
import { IconAction } from '../../components/ui/IconAction';
import { useDevice } from '../../hooks/useServices';
import { formatReportRange, GROUPING_LABELS } from '../../services/reports/activityTexts';
import { selectDatePreset, type DateRange, type DateSelection } from '../../utils/dateRange';
import { formatDateTime } from '../../utils/formatDate';

import { ActivityFigures } from './components/ActivityFigures';
import { useActivityResult } from './hooks/useActivityResult';

const GROUPING_OPTIONS = ACTIVITY_GROUPINGS.map((value) => ({
  value,
  label: GROUPING_LABELS[value],
}));

/** A preset follows `today`, because the tab can stay mounted for days. */
function resolveRange(selection: DateSelection, today: Date): DateRange {
  const { from, to } =
    selection.preset === 'custom' ? selection : selectDatePreset(selection.preset, today);
  return { from, to };
}

export function ReportsScreen(): ReactElement {
  const today = useDevice().clock.getCurrentTime();
  const [groupBy, setGroupBy] = useState<ActivityGrouping>('client');
  const [selection, setSelection] = useState<DateSelection | null>(() =>
    selectDatePreset('last90Days', today),
  );
  const range = selection && resolveRange(selection, today);
  const { result, isOutdated, request } = useActivityResult(groupBy, range);
  const rangeText = formatReportRange(result ? result.range : range);

  return (
    <Screen
      title="Reports"
      subtitle={rangeText}
      headerAction={
        <>
          {result && request.isFetching && <ActivityIndicator accessibilityLabel="Updating" />}
          <DateRangePicker
            value={selection}
            onChange={setSelection}
            renderTrigger={(openPicker) => (
              <IconAction
                icon="calendar-month-outline"
                label="Choose period"
                onPress={openPicker}
              />
            )}
          />
        </>
      }
    >
      <ScrollContent>
        <SegmentedField options={GROUPING_OPTIONS} value={groupBy} onChange={setGroupBy} />
        {result && isOutdated && (
          <Notice
            tone="warning"
            title={`Last result, from ${formatDateTime(result.fetchedAt)}`}
            message={`Period: ${rangeText}. New figures need a connection to the server.`}
          >
            <ActionButton tone="warning" label="Try again" onPress={() => void request.refetch()} />
          </Notice>
        )}
        {result ? <ActivityFigures result={result} /> : <QueryState query={request} />}
      </ScrollContent>
    </Screen>
  );
}
