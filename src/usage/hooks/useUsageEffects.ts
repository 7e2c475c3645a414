export function useUsageEffects(): void {}
