import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { deviceServices } from '@/services/device-services';

registerRootComponent(() => <App services={deviceServices} />);
