import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { queryClient } from '@/api/query-client';
import { type Services, ServicesContext } from '@/services/services';
import { createTestServices } from './services';

export function createWrapper(services: Services = createTestServices()) {
  return function Wrapper({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  };
}

/** Renders a component that needs no navigator. */
export function renderWithServices(element: ReactElement, overrides: Partial<Services> = {}) {
  const services = createTestServices(overrides);
  return { services, ...render(element, { wrapper: createWrapper(services) }) };
}

/** Renders screens by route name in a real router, which also turns on Jest's fake timers. */
export function renderScreens(
  routes: Record<string, () => ReactElement | null>,
  initialUrl = '/',
  overrides: Partial<Services> = {},
) {
  const services = createTestServices(overrides);
  renderRouter(routes, { initialUrl, wrapper: createWrapper(services) });
  return { services };
}
