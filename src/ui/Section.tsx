import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" variant="caption" color="labelSecondary" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
      {footer && (
        <Text variant="footnote" color="labelSecondary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { marginTop: 8, marginHorizontal: 4 },
  footer: { marginHorizontal: 4 },
});
