export { FeedbackScreen as default } from '@/feedback/components/FeedbackScreen';
