export { SessionScreen as default } from '@/sessions/components/SessionScreen';
