export { ChangePasswordScreen as default } from '@/account/components/ChangePasswordScreen';
