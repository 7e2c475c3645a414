export { SpotDetailScreen as default } from '@/spot-detail/components/SpotDetailScreen';
