import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { deviceServices } from '@/services/device-services';
import { deviceWidgets, registerWidgetRefresh } from '@/services/widgets-device';
import { logUncaughtErrors } from '@/shell/uncaught-errors';
import { refreshWidgets } from '@/widgets/update-widgets';

const services = { ...deviceServices, widgets: deviceWidgets };

logUncaughtErrors();
registerWidgetRefresh(() => refreshWidgets(deviceWidgets));
registerRootComponent(() => <App services={services} />);
