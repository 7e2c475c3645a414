export { PublicSessionScreen as default } from '@/sessions/components/PublicSessionScreen';
