export { OnWaterScreen as default } from '@/on-water/components/OnWaterScreen';
