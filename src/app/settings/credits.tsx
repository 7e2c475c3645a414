export { CreditsScreen as default } from '@/settings/components/CreditsScreen';
