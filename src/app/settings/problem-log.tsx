export { FailureLogScreen as default } from '@/settings/components/FailureLogScreen';
