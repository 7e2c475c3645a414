import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SafetyRules } from '@/safety/SafetyRules';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { usePageStyle } from '@/ui/usePageStyle';
import { WakeIllustration } from '@/ui/WakeIllustration';
import { acknowledgeWelcome } from '@/welcome/hooks/useWelcome';

const ILLUSTRATION_HEIGHT_SHARE = 0.28;

export function WelcomeScreen(): ReactElement {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView style={{ marginTop: insets.top }} contentContainerStyle={[usePageStyle(), styles.page]}>
      <WakeIllustration height={height * ILLUSTRATION_HEIGHT_SHARE} />
      <View style={styles.introduction}>
        <Text variant="caption" color="accent">
          Wakefront
        </Text>
        <Text role="heading" variant="hero">
          Know when the wake arrives
        </Text>
        <Text variant="row" weight="regular" color="labelSecondary">
          Pick a beach. See when the next ship’s wave gets there, and how good it will be.
        </Text>
      </View>
      <Section title="Before you ride">
        <SafetyRules />
      </Section>
      <Button label="I understand" onPress={acknowledgeWelcome} style={styles.button} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center' },
  introduction: { maxWidth: 480, gap: 8, marginHorizontal: 4 },
  button: { marginTop: 8 },
});
