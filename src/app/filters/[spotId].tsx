export { SpotFiltersScreen as default } from '@/alerts/components/SpotFiltersScreen';
