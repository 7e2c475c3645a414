export { SpotListScreen as default } from '@/spot-list/components/SpotListScreen';
