export { fakePush } from './fake-push';
export { PushPreview } from './PushPreview';
