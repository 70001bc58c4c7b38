import type { ActivityGrouping } from '@bargemark/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import isDeepEqual from 'fast-deep-equal';

import { isTransientError } from '../../../core/http/errors';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useMember, useMemberContext, useSyncStatus } from '../../../hooks/useServices';
import {
  findLastActivityResult,
  refreshActivityResult,
  type ActivityResult,
} from '../../../services/reports/activityResults';
import type { DateRange } from '../../../utils/dateRange';

interface ActivityState {
  result: ActivityResult | null;
  /** The server cannot answer, so `result` is the last stored one and may have another range. */
  isOutdated: boolean;
  request: UseQueryResult<ActivityResult>;
}

/** Requests the report whenever the tab opens, the role changes or the connection returns. */
export function useActivityResult(
  groupBy: ActivityGrouping,
  range: DateRange | null,
): ActivityState {
  const context = useMemberContext();
  const { role } = useMember();
  const isOffline = useSyncStatus(({ failure }) => failure === 'offline');
  const request = useQuery({
    queryKey: ['activityResult', groupBy, range, role, isOffline],
    queryFn: () => refreshActivityResult(context, groupBy, range),
    enabled: useIsFocused(),
  });
  const { data: lastResult = null } = useDatabaseQuery(['lastActivityResult', groupBy], (reader) =>
    findLastActivityResult(reader, groupBy),
  );

  if (request.isSuccess) return { result: request.data, isOutdated: false, request };
  const isOutdated = request.error ? isTransientError(request.error) : isOffline;
  const isUpdating = request.isPending && isDeepEqual(lastResult?.range, range);
  return { result: isOutdated || isUpdating ? lastResult : null, isOutdated, request };
}
