import type { ReactElement } from 'react';
import { App } from '@/App';
import { type Services, ServicesContext } from '@/services/services';
import { BoatControls, LockScreen } from './fakes/boat';
import { PushPreview } from './fakes/push';

/** The app, with the stand-ins' own controls drawn over it. */
export function DevApp({ services }: { services: Services }): ReactElement {
  return (
    <>
      <App services={services} />
      <ServicesContext value={services}>
        <BoatControls />
        <LockScreen />
        <PushPreview />
      </ServicesContext>
    </>
  );
}
