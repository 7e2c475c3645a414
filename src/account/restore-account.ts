import type { TokenStorage } from '@/services/token-storage';

export async function restoreAccount(_tokenStorage: TokenStorage): Promise<void> {}
