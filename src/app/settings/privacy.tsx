export { PrivacyScreen as default } from '@/settings/components/PrivacyScreen';
