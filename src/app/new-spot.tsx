export { NewSpotScreen as default } from '@/new-spot/components/NewSpotScreen';
