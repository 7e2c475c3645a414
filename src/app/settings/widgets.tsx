export { WidgetsScreen as default } from '@/widgets/components/WidgetsScreen';
