import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { AccountIntro } from './AccountIntro';
import { CredentialsForm } from './CredentialsForm';

export function SignUpScreen(): ReactElement {
  return (
    <Screen title="Create account">
      <AccountIntro title="Make it yours" message="Rate waves, record sessions and sync your spots." />
      <CredentialsForm isNewAccount />
      <Button variant="plain" label="I already have an account" onPress={() => router.replace('/sign-in')} />
    </Screen>
  );
}
