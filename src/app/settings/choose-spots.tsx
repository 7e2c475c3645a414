export { ChooseSpotsScreen as default } from '@/account/components/ChooseSpotsScreen';
