import { createContext, use } from 'react';
import type { TokenStorage } from '@/storage/token-storage';
import type { AlarmService } from './alarm';
import type { BillingService } from './billing';
import type { DialogService } from './dialogs';
import type { GeocoderService } from './geocoder';
import type { HapticsService } from './haptics';
import type { LocationService } from './location';
import type { MapComponents } from './map';
import type { PushService } from './push';
import type { SharingService } from './sharing';
import type { SpeechService } from './speech';
import type { TimePickerComponent } from './time-picker';
import type { TrackingService } from './tracking';
import type { WidgetService } from './widgets';

/** Everything that needs a phone or a store. The entry point hands these in. */
export interface Services {
  alarm: AlarmService;
  billing: BillingService;
  dialogs: DialogService;
  geocoder: GeocoderService;
  haptics: HapticsService;
  location: LocationService;
  map: MapComponents;
  push: PushService;
  sharing: SharingService;
  speech: SpeechService;
  TimePicker: TimePickerComponent;
  tokenStorage: TokenStorage;
  tracking: TrackingService;
  widgets: WidgetService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
