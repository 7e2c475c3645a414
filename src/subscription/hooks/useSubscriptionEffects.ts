import { useQuery } from '@tanstack/react-query';
import { useSnapshot } from 'valtio';
import { authState } from '@/api/auth-state';
import { useServices } from '@/services/services';
import { MINUTE_MS } from '@/time/durations';
import { ENTITLEMENT_QUERY_KEY, setEntitlement } from './useSubscription';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

/** Keeps the stored entitlement current. A failed request leaves it as it is. */
export function useSubscriptionEffects(): void {
  const { billing } = useServices();
  const { installationToken, session } = useSnapshot(authState);
  useQuery({
    queryKey: [...ENTITLEMENT_QUERY_KEY, session?.user.id],
    async queryFn({ signal }) {
      const entitlement = await billing.getEntitlement();
      if (!signal.aborted) setEntitlement(entitlement);
      return entitlement;
    },
    // A device with no token has no plan, and a request would create an installation for nothing.
    enabled: installationToken !== null || session !== null,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
