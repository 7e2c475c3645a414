import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount, useIsSessionRevoked } from '@/account/hooks/useAccount';
import { useHasSpotOwner } from '@/spots/hooks/useSpots';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { AccountSummary } from './AccountSummary';

/** The top of Settings: the account, or the way into one. */
export function AccountCard(): ReactElement {
  const account = useAccount();
  const isRevoked = useIsSessionRevoked();
  // Also true on a phone restored from a backup, which has the spots and no token.
  const hasSpotOwner = useHasSpotOwner();
  const signedOutTitle = isRevoked ? 'You were signed out' : 'You’re signed out';

  if (account) {
    return (
      <Touchable aria-label={`Account ${account.handle}`} onPress={() => router.push('/settings/account')}>
        <Card style={styles.summary}>
          <AccountSummary handle={account.handle} subtitle="Manage your account" />
          <Icon name="chevronRight" size={18} color="labelTertiary" />
        </Card>
      </Touchable>
    );
  }
  return (
    <Card style={styles.invitation}>
      <Text variant="heading">{hasSpotOwner ? signedOutTitle : 'Keep track of your rides'}</Text>
      <Text color="labelSecondary">
        {hasSpotOwner
          ? 'Your spots are still on this device. Sign in to sync them again.'
          : 'An account is optional. It lets you rate waves, record sessions and sync your spots.'}
      </Text>
      <View style={styles.buttons}>
        <Button isCompact label="Sign in" style={styles.button} onPress={() => router.push('/sign-in')} />
        <Button
          isCompact
          variant="secondary"
          label="Create account"
          style={styles.button}
          onPress={() => router.push('/sign-up')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  invitation: { gap: 4 },
  buttons: { marginTop: 12, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
