export { WeekScreen as default } from '@/planning/components/WeekScreen';
