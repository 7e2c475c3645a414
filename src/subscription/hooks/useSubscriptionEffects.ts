export function useSubscriptionEffects(): void {}
