import { useMutation } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { deleteAccount, describeDeletionFailure } from '@/account/account-deletion';
import { signOut, signOutAndRemoveSpots, useAccount } from '@/account/hooks/useAccount';
import { useListedUploads } from '@/api/uploads/upload-store';
import { useServices } from '@/services/services';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { leaveScreen } from '@/ui/leave-screen';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';
import { useTheme } from '@/ui/theme';
import { AccountSummary } from './AccountSummary';

const DELETION_MESSAGE =
  'This removes your handle, sessions, ratings and synced spots for good. Spots stay on this device. It does not cancel a subscription: do that in your app store.';
const KEPT_SPOTS_MESSAGE = 'Your spots stay on this device, and are hidden when someone else signs in.';
const REMOVED_SPOTS_MESSAGE = 'Your spots stay in your account, and come back when you sign in.';

export function AccountScreen(): ReactElement {
  const theme = useTheme();
  const { dialogs } = useServices();
  const account = useAccount();
  const isFocused = useIsFocused();
  const hasUnsentChanges = useListedUploads().some((upload) => upload.ownerId !== null);
  const deletion = useMutation({ mutationFn: deleteAccount });
  const [shouldRemoveSpots, setShouldRemoveSpots] = useState(false);

  useEffect(() => {
    if (!account && isFocused) leaveScreen('/settings');
  }, [account, isFocused]);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Sign out?',
      message: hasUnsentChanges
        ? 'Some changes are not uploaded yet. They wait on this device until you sign in again.'
        : 'There is no password reset, so be sure you know your password.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await (shouldRemoveSpots ? signOutAndRemoveSpots() : signOut());
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete your account?',
      message: DELETION_MESSAGE,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen title="Account">
      {account && (
        <Card>
          <AccountSummary
            handle={account.handle}
            subtitle={
              hasUnsentChanges ? 'Some changes are not uploaded yet' : 'Your spots sync to this account'
            }
          />
        </Card>
      )}
      <ListGroup>
        <ListRow icon="lock" title="Change password" onPress={() => router.push('/settings/password')} />
      </ListGroup>
      <Section title="Signing out" footer={shouldRemoveSpots ? REMOVED_SPOTS_MESSAGE : KEPT_SPOTS_MESSAGE}>
        <ListGroup>
          <SwitchRow
            icon="pin"
            title="Remove my spots from this device"
            value={shouldRemoveSpots}
            onValueChange={setShouldRemoveSpots}
          />
          <ListRow icon="signOut" title="Sign out" trailing={null} onPress={confirmSignOut} />
        </ListGroup>
      </Section>
      <Section footer={DELETION_MESSAGE}>
        <ListGroup>
          <ListRow
            isDestructive
            icon="delete"
            title="Delete account"
            disabled={deletion.isPending}
            trailing={deletion.isPending && <ActivityIndicator color={theme.danger} />}
            onPress={confirmDeletion}
          />
        </ListGroup>
        {deletion.error && <Banner icon="warning" message={describeDeletionFailure(deletion.error)} />}
      </Section>
    </Screen>
  );
}
