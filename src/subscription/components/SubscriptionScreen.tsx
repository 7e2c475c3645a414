import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { useAccount } from '@/account/hooks/useAccount';
import { usePlans } from '@/subscription/hooks/usePlans';
import { usePurchase } from '@/subscription/hooks/usePurchase';
import { type Subscription, useSubscription } from '@/subscription/hooks/useSubscription';
import { formatExpiryDate, getPlanLabel } from '@/subscription/subscription-text';
import { MINUTE_MS } from '@/time/durations';
import { useNow } from '@/time/useNow';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import type { ColorRole } from '@/ui/theme';
import { PlanBenefits } from './PlanBenefits';
import { PurchaseNoticeBanner } from './PurchaseNoticeBanner';

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

const SIGNED_IN_FOOTER = 'A plan works on every device where you’re signed in.';
const SIGNED_OUT_FOOTER =
  'You don’t need an account to subscribe. Sign in to use your plan on your other devices.';

interface Status {
  caption: string;
  color: ColorRole;
  title: string;
  message: string;
  actionLabel: string;
}

function getStatus(subscription: Subscription, nowMs: number): Status {
  const { isSubscribed, expiresAt } = subscription;
  if (expiresAt === null) {
    return {
      caption: 'Your plan',
      color: 'labelSecondary',
      title: 'Free',
      message: 'The chart, spots, tides, wind and ratings are always free. A subscription adds:',
      actionLabel: 'See plans',
    };
  }
  if (!isSubscribed) {
    return {
      caption: `Ended ${formatExpiryDate(expiresAt)}`,
      color: 'warning',
      title: 'Your plan has ended',
      message: 'On-water mode is locked, and your alerts are kept but paused. Renew to get back:',
      actionLabel: 'Renew',
    };
  }
  const period =
    Date.parse(expiresAt) > nowMs
      ? `Runs through ${formatExpiryDate(expiresAt)}`
      : 'Waiting to confirm the renewal';
  return {
    caption: 'Active',
    color: 'accent',
    title: `${getPlanLabel(subscription)} plan`,
    message: `${period}. Thank you for keeping the ship feed going.`,
    actionLabel: 'Change plan',
  };
}

export function SubscriptionScreen(): ReactElement {
  const account = useAccount();
  const subscription = useSubscription();
  const { submitRequest, pendingRequest, notice } = usePurchase();
  const { caption, color, title, message, actionLabel } = getStatus(subscription, useNow(MINUTE_MS));
  const isOnSale = usePlans().data?.length !== 0;
  const openPaywall = (): void => router.push('/paywall');
  return (
    <Screen title="Subscription">
      <Card style={styles.status}>
        <View style={styles.summary}>
          <Text variant="caption" color={color}>
            {caption}
          </Text>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="labelSecondary">{message}</Text>
        </View>
        <PlanBenefits />
        {isOnSale ? (
          <Button
            variant={subscription.isSubscribed ? 'secondary' : 'primary'}
            label={actionLabel}
            onPress={openPaywall}
          />
        ) : (
          <Text color="labelSecondary">Plans are not on sale yet.</Text>
        )}
      </Card>
      {isOnSale && (
        <Section footer={account ? SIGNED_IN_FOOTER : SIGNED_OUT_FOOTER}>
          <ListGroup>
            <ListRow
              icon="refresh"
              title={pendingRequest ? 'Restoring…' : 'Restore purchases'}
              trailing={null}
              disabled={pendingRequest !== null}
              onPress={() => submitRequest('restore')}
            />
            {subscription.expiresAt !== null && (
              <ListRow
                icon="settings"
                title="Manage or cancel in the store"
                onPress={() => void Linking.openURL(STORE_SUBSCRIPTIONS_URL)}
              />
            )}
          </ListGroup>
        </Section>
      )}
      {notice && <PurchaseNoticeBanner {...notice} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { gap: 16 },
  summary: { gap: 4 },
});
