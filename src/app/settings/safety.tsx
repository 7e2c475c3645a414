export { SafetyScreen as default } from '@/settings/components/SafetyScreen';
