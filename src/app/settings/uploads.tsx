export { UploadsScreen as default } from '@/settings/components/UploadsScreen';
