export { PaywallScreen as default } from '@/subscription/components/PaywallScreen';
