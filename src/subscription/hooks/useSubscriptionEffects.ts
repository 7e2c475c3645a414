import { useQuery } from '@tanstack/react-query';
import { useSnapshot } from 'valtio';
import { sessionState } from '@/api/session';
import { useServices } from '@/services/services';
import { MINUTE_MS } from '@/time/durations';
import { ENTITLEMENT_QUERY_KEY, setEntitlement } from './useSubscription';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

/** Keeps the stored entitlement current. A failed request leaves it as it is. */
export function useSubscriptionEffects(): void {
  const { billing } = useServices();
  const { installationToken, session } = useSnapshot(sessionState);
  useQuery({
    queryKey: [...ENTITLEMENT_QUERY_KEY, session?.user.id],
    async queryFn({ signal }) {
      const entitlement = await billing.getEntitlement();
      if (!signal.aborted) setEntitlement(entitlement);
      return entitlement;
    },
    // A device with no token has no plan, and asking would create an installation for nothing.
    enabled: installationToken !== null || session !== null,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
