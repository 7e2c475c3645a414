import { useIsFocused } from 'expo-router';
import { useFormik } from 'formik';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { signInSchema, signUpSchema } from '@/account/credential-schemas';
import { type Credentials, signIn, signUp, useAccount } from '@/account/hooks/useAccount';
import { toApiError } from '@/api/api-error';
import { useServices } from '@/services/services';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { leaveScreen } from '@/ui/leave-screen';
import { TextField } from '@/ui/TextField';
import { PasswordField } from './PasswordField';

const HANDLE_HINT = 'Other riders see it only on sessions you make public.';
const PASSWORD_HINT = 'At least 8 characters. We don’t ask for your email, so there is no password reset.';

export function CredentialsForm({ isNewAccount }: { isNewAccount: boolean }): ReactElement {
  const { haptics } = useServices();
  const passwordRef = useRef<TextInput>(null);
  const [formError, setFormError] = useState<string | null>(null);
  const isSignedIn = useAccount() !== null;
  const isFocused = useIsFocused();

  // An effect, because the user can have left this screen by the time a slow request succeeds.
  useEffect(() => {
    if (isSignedIn && isFocused) leaveScreen('/settings');
  }, [isSignedIn, isFocused]);

  const form = useFormik<Credentials>({
    initialValues: { handle: '', password: '' },
    validationSchema: isNewAccount ? signUpSchema : signInSchema,
    // Validating on blur would clear the server's message before the user has changed anything.
    validateOnBlur: false,
    async onSubmit(credentials, { setErrors }) {
      setFormError(null);
      try {
        await (isNewAccount ? signUp(credentials) : signIn(credentials));
        haptics.playEffect('success');
      } catch (error) {
        haptics.playEffect('warning');
        const { message, fieldErrors } = toApiError(error);
        if (fieldErrors.handle || fieldErrors.password) setErrors(fieldErrors);
        else setFormError(message);
      }
    },
  });
  const errors = form.submitCount > 0 ? form.errors : {};

  return (
    <View style={styles.form}>
      <TextField
        label="Handle"
        value={form.values.handle}
        error={errors.handle}
        hint={isNewAccount ? HANDLE_HINT : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isNewAccount ? 'username-new' : 'username'}
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={form.handleChange('handle')}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        label="Password"
        value={form.values.password}
        error={errors.password}
        hint={isNewAccount ? PASSWORD_HINT : undefined}
        isNew={isNewAccount}
        returnKeyType="go"
        onChangeText={form.handleChange('password')}
        onSubmitEditing={form.isSubmitting ? undefined : form.submitForm}
      />
      {formError && <Banner icon="warning" message={formError} />}
      <Button
        label={isNewAccount ? 'Create account' : 'Sign in'}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 20 },
});
