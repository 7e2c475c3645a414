import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ZoneDiagram } from '@/safety/ZoneDiagram';
import type { LabeledAction } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { useIsNarrow } from '@/ui/useIsNarrow';
import { RIDE_TOUCH_SIZE } from './ride-metrics';

interface SetupLayoutProps {
  title: string;
  action: LabeledAction;
  children: ReactNode;
}

/** A setup step that explains the mode: a title, the zone diagram and its rows, with the action at the bottom. */
export function SetupLayout({ title, action, children }: SetupLayoutProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <>
      <Text role="heading" variant={isNarrow ? 'heading' : 'title'} style={styles.title}>
        {title}
      </Text>
      <ZoneDiagram />
      {children}
      <View style={styles.footer}>
        <Button label={action.label} onPress={action.onPress} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginHorizontal: 4 },
  footer: { flexGrow: 1, justifyContent: 'flex-end' },
  button: { minHeight: RIDE_TOUCH_SIZE },
});
