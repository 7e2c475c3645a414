export { AlertSettingsScreen as default } from '@/alerts/components/AlertSettingsScreen';
