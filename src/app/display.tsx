export { DisplayScreen as default } from '@/display/components/DisplayScreen';
