import { useQuery } from '@tanstack/react-query';
import { useSnapshot } from 'valtio';
import { authState } from '@/api/auth-state';
import { requestApi } from '@/api/client';
import { queryClient } from '@/api/query-client';
import type { PushRegistration, PushService } from '@/services/push';
import { useServices } from '@/services/services';
import { MINUTE_MS } from '@/time/durations';
import { useUnits } from '@/units/useUnits';
import { useHasAnyRule } from './useAlerts';

const QUERY_KEY = ['push-registration'];
const RETRY_INTERVAL_MS = MINUTE_MS;

/**
 * Gives the server this device's push token while any alerts are on, and again on each return to the app,
 * since the rider may have changed the permission. Returns undefined until the status is known.
 */
export function usePushRegistration(): PushRegistration['status'] | undefined {
  const { push } = useServices();
  const { height: heightUnit } = useUnits();
  const { installationToken } = useSnapshot(authState);
  const { data, isError } = useQuery({
    queryKey: [...QUERY_KEY, installationToken, heightUnit],
    async queryFn({ signal }) {
      const registration = await push.registerDevice({ shouldPrompt: false });
      if (registration.status === 'registered') {
        await requestApi('put', '/alerts/device', {
          body: { token: registration.token, heightUnit },
          signal,
        });
      }
      return registration.status;
    },
    enabled: useHasAnyRule(),
    refetchOnMount: false,
    refetchInterval: ({ state }) => (state.error || state.data === 'unavailable' ? RETRY_INTERVAL_MS : false),
  });
  return isError ? 'unavailable' : data;
}

/** Shows the system's prompt if it can still be shown, then registers with the result. */
export async function requestPushPermission(push: PushService): Promise<void> {
  await push.registerDevice({ shouldPrompt: true });
  await queryClient.cancelQueries({ queryKey: QUERY_KEY });
  await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}
