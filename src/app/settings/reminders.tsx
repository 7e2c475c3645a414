export { RemindersScreen as default } from '@/planning/components/RemindersScreen';
