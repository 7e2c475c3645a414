export { loadSession as restoreAccount } from '@/api/session';
