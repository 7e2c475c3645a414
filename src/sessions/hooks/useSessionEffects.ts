export function useSessionEffects(): void {}
