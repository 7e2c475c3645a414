import type { ReactElement } from 'react';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { USAGE_EVENT_LABELS } from '@/usage/hooks/useUsage';

const COUNTED_EVENTS = Object.values(USAGE_EVENT_LABELS).join(', ');

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <ListGroup>
        <ListRow
          icon="privacy"
          title="No ads, no tracking"
          subtitle="Wakefront never follows you across apps, and never asks for your name, email or contacts."
        />
        <ListRow
          icon="location"
          title="Location only when you ask"
          subtitle="It’s read when you tap a location button, and while on-water mode is open."
        />
        <ListRow
          icon="upload"
          title="Part of your phone’s backup"
          subtitle="If your phone makes backups, they include your spots, settings and unsent sessions. You sign in again on a new phone."
        />
      </ListGroup>
      <Section title="What our server keeps">
        <ListGroup>
          <ListRow
            title="Without an account"
            subtitle="A spot’s position is sent to get its forecast, and is kept only while its alerts are on. Alerts and subscriptions use a random ID for this device."
          />
          <ListRow
            title="With an account"
            subtitle="Your handle, spots, ratings and recorded sessions. A session is private until you make it public."
          />
          <ListRow
            title="Feedback"
            subtitle="Your message and any location you add, for two years. If you’re signed in, it carries your handle."
          />
          <ListRow
            title="Usage counts"
            subtitle={`Daily totals for all riders together, with no ID, of: ${COUNTED_EVENTS}. You can turn this off in Settings.`}
          />
        </ListGroup>
      </Section>
      <Section title="Deleting your account">
        <ListGroup>
          <ListRow
            title="Hidden at once, erased within 30 days"
            subtitle="That covers everything tied to your handle. Spots stay on this device until you delete them."
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
