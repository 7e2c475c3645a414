export { SignUpScreen as default } from '@/account/components/SignUpScreen';
