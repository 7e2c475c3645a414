import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { deviceServices } from '@/services/device-services';
import { logUncaughtErrors } from '@/shell/uncaught-errors';

logUncaughtErrors();
registerRootComponent(() => <App services={deviceServices} />);
