export function useRatingEffects(): void {}
