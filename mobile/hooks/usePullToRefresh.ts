import { useAction } from './useAction';
import { useMemberContext } from './useServices';

/** Returns the props that make a list sync when it is pulled down. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { start, isPending } = useAction(useMemberContext().sync.syncAllItems);
  return { refreshing: isPending, onRefresh: start };
}
