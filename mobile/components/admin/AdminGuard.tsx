import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { useMember } from '../../hooks/useServices';
import { isActiveAdmin } from '../../services/organization/memberQueries';

interface AdminGuardProps {
  children: ReactNode;
}

/** Returns to the survey list as soon as the member is no longer an admin. */
export function AdminGuard({ children }: AdminGuardProps): ReactNode {
  const navigation = useNavigation();
  const isAdmin = isActiveAdmin(useMember());

  useEffect(() => {
    if (!isAdmin) navigation.navigate('Tabs', { screen: 'Surveys' }, { pop: true });
  }, [isAdmin, navigation]);

  return isAdmin ? children : null;
}
