export { redirectSystemPath } from '@/on-water/incoming-links';
