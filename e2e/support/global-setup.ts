import '../../dev/check-server-packages';

export { buildDevServer as default } from '../../dev/server-process';
