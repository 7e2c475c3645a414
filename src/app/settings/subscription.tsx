export { SubscriptionScreen as default } from '@/subscription/components/SubscriptionScreen';
