export { LogScreen as default } from '@/sessions/components/LogScreen';
