import { useIsFocused } from 'expo-router';
import { useFormik } from 'formik';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { passwordChangeSchema } from '@/account/credential-schemas';
import { changePassword, useAccount } from '@/account/hooks/useAccount';
import { toApiError } from '@/api/api-error';
import { useServices } from '@/services/services';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { leaveScreen } from '@/ui/leave-screen';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { PasswordField } from './PasswordField';

const UNCONFIRMED_MESSAGE =
  'The change was not confirmed, and may have gone through. Check your connection and try again with the same passwords.';

export function ChangePasswordScreen(): ReactElement {
  const { haptics } = useServices();
  const newPasswordRef = useRef<TextInput>(null);
  const [formError, setFormError] = useState<string | null>(null);
  const [isChanged, setIsChanged] = useState(false);
  const isFinished = useAccount() === null || isChanged;
  const isFocused = useIsFocused();

  // An effect, because the user can have left this screen by the time a slow request succeeds.
  useEffect(() => {
    if (isFinished && isFocused) leaveScreen('/settings');
  }, [isFinished, isFocused]);

  const form = useFormik({
    initialValues: { currentPassword: '', newPassword: '' },
    validationSchema: passwordChangeSchema,
    validateOnBlur: false,
    async onSubmit(values, { setErrors }) {
      setFormError(null);
      try {
        await changePassword(values);
        haptics.playEffect('success');
        showToast('Password changed. Your other devices are signed out.');
        setIsChanged(true);
      } catch (error) {
        haptics.playEffect('warning');
        const { kind, message, fieldErrors } = toApiError(error);
        if (fieldErrors.currentPassword || fieldErrors.newPassword) setErrors(fieldErrors);
        else setFormError(kind === 'rejected' ? message : UNCONFIRMED_MESSAGE);
      }
    },
  });
  const errors = form.submitCount > 0 ? form.errors : {};

  return (
    <Screen title="Password">
      <View style={styles.form}>
        <Text color="labelSecondary" style={styles.introduction}>
          Changing your password signs out your other devices. You stay signed in here.
        </Text>
        <PasswordField
          label="Current password"
          isNew={false}
          value={form.values.currentPassword}
          error={errors.currentPassword}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={form.handleChange('currentPassword')}
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
        <PasswordField
          ref={newPasswordRef}
          label="New password"
          isNew
          value={form.values.newPassword}
          error={errors.newPassword}
          hint="At least 8 characters. There is no password reset."
          returnKeyType="go"
          onChangeText={form.handleChange('newPassword')}
          onSubmitEditing={form.isSubmitting ? undefined : form.submitForm}
        />
        {formError && <Banner icon="warning" message={formError} />}
        <Button label="Change password" isLoading={form.isSubmitting} onPress={form.submitForm} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 20 },
  introduction: { marginHorizontal: 4 },
});
