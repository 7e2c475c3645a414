export { RateWaveScreen as default } from '@/ratings/components/RateWaveScreen';
