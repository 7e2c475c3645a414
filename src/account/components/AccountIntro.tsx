import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/ui/Text';
import { WakeIllustration } from '@/ui/WakeIllustration';

/** On a shorter screen, or with larger text, the illustration would push the form under the keyboard. */
const MIN_ILLUSTRATED_HEIGHT = 700;

export function AccountIntro({ title, message }: { title: string; message: string }): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.intro}>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && <WakeIllustration height={132} />}
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="labelSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 4, marginHorizontal: 4, marginBottom: 8 },
});
