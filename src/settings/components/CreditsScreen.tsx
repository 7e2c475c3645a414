import type { ReactElement } from 'react';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { useFeedCredit } from '@/vessels/hooks/useFeedCredit';

const CREDITS_BY_TOPIC = {
  Ships: [
    ['Positions', 'AIS reports broadcast by the ships themselves.'],
    ['Past routes', 'U.S. Coast Guard AIS, published by NOAA and BOEM as Marine Cadastre. Public domain.'],
    ['Ferry sailings', 'The timetables that each ferry operator publishes.'],
  ],
  'Tide and wind': [
    [
      'Tides and currents',
      'NOAA CO-OPS, TICON-4 and the Canadian Hydrographic Service, through the Neaps tide database. Public domain, CC BY 4.0 and MIT.',
    ],
    ['Wind models', 'National weather services, through Open-Meteo. CC BY 4.0.'],
    ['Buoys', 'NOAA National Data Buoy Center. Public domain.'],
  ],
  Chart: [
    [
      'Shoreline',
      'GSHHG 2.3.7 by Paul Wessel and Walter H. F. Smith. Modified, under LGPL 3.0 or later. Major harbors and the lower Columbia are © OpenStreetMap contributors, ODbL. Other land is from Natural Earth.',
    ],
    ['Place names', 'USGS Geographic Names Information System (public domain) and GeoNames (CC BY 4.0).'],
    ['Time zones', 'Timezone Boundary Builder, from data © OpenStreetMap contributors. ODbL.'],
    ['Typeface', 'Inter by Rasmus Andersson. SIL Open Font License.'],
  ],
} as const;

export function CreditsScreen(): ReactElement {
  const feedCredit = useFeedCredit();
  const [positionsCredit, ...otherShipCredits] = CREDITS_BY_TOPIC.Ships;
  const creditsByTopic = {
    ...CREDITS_BY_TOPIC,
    Ships: [
      positionsCredit,
      ...(feedCredit ? [['Ship feed', feedCredit] as const] : []),
      ...otherShipCredits,
    ],
  };

  return (
    <Screen title="Data credits">
      {Object.entries(creditsByTopic).map(([topic, credits]) => (
        <Section key={topic} title={topic}>
          <ListGroup>
            {credits.map(([title, source]) => (
              <ListRow key={title} title={title} subtitle={source} />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
