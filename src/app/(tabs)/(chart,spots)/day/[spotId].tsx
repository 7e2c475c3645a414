export { DayScreen as default } from '@/planning/components/DayScreen';
