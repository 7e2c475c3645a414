import type { ReactElement } from 'react';
import { openCoverageRequest } from '@/feedback/open-coverage-request';
import type { ForecastState } from '@/forecast/outlook';
import type { Coordinate } from '@/geometry/coordinates';
import { Banner } from '@/ui/Banner';

const MESSAGES = { uncovered: 'Outside ship coverage', unheard: 'No ship receiver in range' };

export function lacksCoverage(state: string): state is keyof typeof MESSAGES {
  return state in MESSAGES;
}

interface CoverageBannerProps {
  state: ForecastState;
  /** The location that the request names. */
  coordinate: Coordinate;
}

/** Links to a coverage request where ships are not tracked or not heard. Elsewhere it renders nothing. */
export function CoverageBanner({ state, coordinate }: CoverageBannerProps): ReactElement | null {
  if (!lacksCoverage(state)) return null;
  const action = { label: 'Request it', onPress: () => openCoverageRequest(coordinate) };
  return <Banner icon="globe" color="label" message={MESSAGES[state]} action={action} />;
}
