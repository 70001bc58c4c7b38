import type { ActivityGrouping } from '@bargemark/domain';

import { formatDateRange, type DateRange } from '../../utils/dateRange';

export const GROUPING_LABELS: Record<ActivityGrouping, string> = {
  status: 'Status',
  client: 'Client',
  surveyor: 'Surveyor',
  month: 'Month',
};

export const TOTALS_NOTE =
  'Total and Approved add loaded and discharged tonnes, so a cargo weighed at both ends counts twice. Light, draft and rejected surveys are counted, but add no tonnes to the totals.';

export function formatReportRange(range: DateRange | null): string {
  return range ? formatDateRange(range) : 'All dates';
}
