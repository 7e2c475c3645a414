import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { useIsNarrow } from '@/ui/useIsNarrow';
import { SetupLayout } from './SetupLayout';

export function SubscriptionOffer({ isLapsed }: { isLapsed: boolean }): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <SetupLayout
      title={isLapsed ? 'Your subscription has ended' : 'Meet the wake from your boat'}
      action={{ label: isLapsed ? 'Renew' : 'See plans', onPress: () => router.push('/paywall') }}
    >
      <Section footer="On-water mode comes with any plan.">
        <ListGroup>
          <ListRow
            icon="wave"
            title="Time every wake"
            subtitle="See where and when it reaches you, and how big it is."
          />
          <ListRow
            icon="warning"
            title="Keep clear of ships"
            subtitle="Hear and feel a warning before you enter a keep-out zone."
          />
          {/* On the smallest phones this row would push the action off the screen. */}
          {!isNarrow && (
            <ListRow icon="record" title="Log your rides" subtitle="Record your track and each wake." />
          )}
        </ListGroup>
      </Section>
    </SetupLayout>
  );
}
