import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { SqlReader } from '../core/database/database';

import { useMemberContext } from './useServices';

/** The first key segment of every query that is refetched after each database commit. */
export const DATABASE_QUERY_KEY = 'database';

/** Reads from the device database, and reads again after each commit. */
export function useDatabaseQuery<Data>(
  key: QueryKey,
  readData: (reader: SqlReader) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>,
): UseQueryResult<Data> {
  const { database } = useMemberContext();
  return useQuery({
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: () => database.read(readData),
    ...options,
  });
}
