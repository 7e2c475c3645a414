import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountCard } from '@/account/components/AccountCard';
import { type Upload, useListedUploads } from '@/api/uploads/upload-store';
import { ReminderSwitch } from '@/ratings/components/ReminderSwitch';
import { useOverflowSpots } from '@/spots/hooks/useSpots';
import { MAX_SPOT_COUNT } from '@/spots/spot';
import { useSubscription } from '@/subscription/hooks/useSubscription';
import { getPlanLabel } from '@/subscription/subscription-text';
import { Banner } from '@/ui/Banner';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';
import { TabScreen } from '@/ui/TabScreen';
import { Text } from '@/ui/Text';
import { useUnits } from '@/units/useUnits';
import { setUsageEnabled, useIsUsageEnabled } from '@/usage/hooks/useUsage';

function describeUploads(uploads: Upload[]): string {
  const rejectedCount = uploads.filter((upload) => upload.rejection).length;
  if (rejectedCount > 0) return `${rejectedCount} refused`;
  return uploads.length > 0 ? `${uploads.length} waiting` : 'Up to date';
}

export function SettingsScreen(): ReactElement {
  const { height, speed, distance } = useUnits();
  const subscription = useSubscription();
  const uploads = useListedUploads();
  const hasOverflow = useOverflowSpots().length > 0;
  const isUsageEnabled = useIsUsageEnabled();

  return (
    <TabScreen title="Settings">
      <AccountCard />
      {hasOverflow && (
        <Banner
          icon="pin"
          message={`You have more than ${MAX_SPOT_COUNT} spots.`}
          action={{ label: 'Choose', onPress: () => router.push('/settings/choose-spots') }}
        />
      )}
      <ListGroup>
        <ListRow
          icon="bell"
          title="Subscription"
          value={getPlanLabel(subscription)}
          onPress={() => router.push('/settings/subscription')}
        />
        <ListRow
          icon="upload"
          title="Uploads"
          value={describeUploads(uploads)}
          onPress={() => router.push('/settings/uploads')}
        />
      </ListGroup>
      <Section title="Preferences">
        <ListGroup>
          <ListRow
            icon="ruler"
            title="Units"
            value={`${height}, ${speed}, ${distance}`}
            onPress={() => router.push('/settings/units')}
          />
          <ListRow icon="clock" title="Reminders" onPress={() => router.push('/settings/reminders')} />
          <ListRow icon="widgets" title="Widgets" onPress={() => router.push('/settings/widgets')} />
          <ListRow icon="display" title="Display mode" onPress={() => router.push('/display')} />
          <ReminderSwitch />
          <SwitchRow
            icon="usage"
            title="Share usage counts"
            subtitle="Daily totals, with no ID"
            value={isUsageEnabled}
            onValueChange={setUsageEnabled}
          />
        </ListGroup>
      </Section>
      <Section title="About">
        <ListGroup>
          <ListRow icon="feedback" title="Send feedback" onPress={() => router.push('/feedback')} />
          <ListRow icon="safety" title="Safety" onPress={() => router.push('/settings/safety')} />
          <ListRow icon="privacy" title="Privacy" onPress={() => router.push('/settings/privacy')} />
          <ListRow icon="credits" title="Data credits" onPress={() => router.push('/settings/credits')} />
          <ListRow icon="list" title="Problem log" onPress={() => router.push('/settings/problem-log')} />
        </ListGroup>
      </Section>
      <Text variant="footnote" color="labelTertiary" align="center">
        Wakefront {Constants.expoConfig?.version} · Not for navigation
      </Text>
    </TabScreen>
  );
}
