export { ChartScreen as default } from '@/chart/components/ChartScreen';
