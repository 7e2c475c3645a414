import { deviceServices } from '@/services/device-services';
import { registerRootComponent } from 'expo';
import { DevApp } from '../DevApp';
import { fakeBilling } from '../fakes/billing';
import { addSimulatedBoat } from '../fakes/boat';
import { fakePush } from '../fakes/push';
import { fakeWidgets } from '../fakes/widgets';

const services = addSimulatedBoat({
  ...deviceServices,
  billing: fakeBilling,
  push: fakePush,
  widgets: fakeWidgets,
});

registerRootComponent(() => <DevApp services={services} />);
