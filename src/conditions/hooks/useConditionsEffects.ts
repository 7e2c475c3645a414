export function useConditionsEffects(): void {}
