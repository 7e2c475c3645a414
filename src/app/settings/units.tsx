export { UnitsScreen as default } from '@/settings/components/UnitsScreen';
