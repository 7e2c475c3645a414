export function useDisplayEffects(): void {}
