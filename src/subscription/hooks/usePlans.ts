import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { StorePlan } from '@/services/billing';
import { useServices } from '@/services/services';

/** Reads the store's plans and prices. The list is empty in a build that sells none. */
export function usePlans(): UseQueryResult<StorePlan[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), gcTime: 0 });
}
