export { TideTableScreen as default } from '@/tides/components/TideTableScreen';
