import type { Membership } from '@bargemark/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchMemberships } from '../../../api/account';
import { useMemberContext } from '../../../hooks/useServices';

/** Fetches the account's memberships each time that the screen gains focus. */
export function useMemberships(): UseQueryResult<Membership[]> {
  const { http } = useMemberContext();
  return useQuery({
    queryKey: ['memberships'],
    queryFn: () => fetchMemberships(http),
    enabled: useIsFocused(),
  });
}
