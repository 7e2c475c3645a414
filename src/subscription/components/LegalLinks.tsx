import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { logFailure } from '@/storage/failure-log';
import { Button } from '@/ui/Button';
import { showToast } from '@/ui/Toast';

/** The addresses are build settings. Without one, Privacy opens the app's own page and Terms is omitted. */
export function LegalLinks(): ReactElement {
  const termsUrl = process.env.EXPO_PUBLIC_TERMS_URL;
  const privacyUrl = process.env.EXPO_PUBLIC_PRIVACY_URL;
  return (
    <View style={styles.links}>
      {termsUrl ? (
        <Button
          isCompact
          role="link"
          variant="plain"
          label="Terms of Use"
          onPress={() => openPage(termsUrl)}
        />
      ) : null}
      <Button
        isCompact
        role="link"
        variant="plain"
        label="Privacy Policy"
        onPress={() => (privacyUrl ? openPage(privacyUrl) : router.push('/settings/privacy'))}
      />
    </View>
  );
}

function openPage(url: string): void {
  Linking.openURL(url).catch((error: unknown) => {
    logFailure('Opening a legal page', error);
    showToast('That page didn’t open. Try again.');
  });
}

const styles = StyleSheet.create({
  links: { marginTop: -12, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
