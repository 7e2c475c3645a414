import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafetyRules } from '@/safety/SafetyRules';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { RIDE_TOUCH_SIZE } from './ride-metrics';

export function SafetyCard({ onAcknowledge }: { onAcknowledge: () => void }): ReactElement {
  return (
    <>
      <Text role="heading" variant="title" style={styles.title}>
        Before you head out
      </Text>
      <SafetyRules />
      <ListGroup>
        <ListRow
          icon="shield"
          title="Keep outside dashed rings"
          subtitle="Ferries, cruise ships and tankers can have a legal security zone, commonly 500&nbsp;yd."
        />
        <ListRow
          icon="eye"
          title="Keep your own lookout"
          subtitle="Not every boat or tow is tracked. Warnings work only while this screen is open. Turn the volume up."
        />
      </ListGroup>
      <View style={styles.spacer} />
      <Button label="I’ll keep clear" onPress={onAcknowledge} style={styles.button} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 8, marginHorizontal: 4 },
  spacer: { flexGrow: 1 },
  button: { minHeight: RIDE_TOUCH_SIZE },
});
