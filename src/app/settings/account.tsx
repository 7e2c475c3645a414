export { AccountScreen as default } from '@/account/components/AccountScreen';
