import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { type Services, ServicesContext } from '@/services/services';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('./app')} />
    </ServicesContext>
  );
}
