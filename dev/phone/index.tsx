import { deviceServices } from '@/services/device-services';
import { registerRootComponent } from 'expo';
import { DevApp } from '../DevApp';
import { fakeBilling } from '../fakes/billing';
import { addSimulatedBoat } from '../fakes/boat';
import { fakePush } from '../fakes/push';

const services = addSimulatedBoat({
  ...deviceServices,
  billing: fakeBilling,
  push: fakePush,
});

registerRootComponent(() => <DevApp services={services} />);
