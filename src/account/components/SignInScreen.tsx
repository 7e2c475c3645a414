import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { AccountIntro } from './AccountIntro';
import { CredentialsForm } from './CredentialsForm';

export function SignInScreen(): ReactElement {
  return (
    <Screen title="Sign in">
      <AccountIntro title="Welcome back" message="The spots on this device join the ones in your account." />
      <CredentialsForm isNewAccount={false} />
      <Button variant="plain" label="Create an account" onPress={() => router.replace('/sign-up')} />
    </Screen>
  );
}
