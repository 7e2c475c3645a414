import Constants from 'expo-constants';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { ALERT_BUTTONS } from '@/services/push';
import { SECOND_MS } from '@/time/durations';
import { Button } from '@/ui/Button';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { RoundButton } from '@/ui/RoundButton';
import { Text } from '@/ui/Text';
import { darkTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { dismissNotification, fakePushState, fireAction, receiveNotifications } from './fake-push';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Draws the newest notification of the fake tray over the app, as the system would. */
export function PushPreview(): ReactElement | null {
  const { tray } = useSnapshot(fakePushState);
  useEffect(() => {
    const timer = setInterval(receiveNotifications, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const notification = tray.at(-1);
  if (!notification) return null;
  return (
    <View role="region" aria-label="Notification" style={styles.container}>
      <FloatingSurface style={styles.card}>
        <View style={styles.row}>
          <Touchable style={styles.fill} onPress={() => fireAction(notification, 'open')}>
            <Text variant="caption" color="labelSecondary">
              Wakefront{tray.length > 1 && ` · ${tray.length - 1} more`}
            </Text>
            <Text weight="bold">{notification.title}</Text>
            <Text>{notification.body}</Text>
          </Touchable>
          <RoundButton
            icon="close"
            label="Dismiss notification"
            onPress={() => dismissNotification(notification.id)}
          />
        </View>
        {notification.data.kind === 'wake-alert' && (
          <View style={styles.row}>
            {ALERT_BUTTONS.map(({ type, title }) => (
              <Button
                key={type}
                isCompact
                variant="plain"
                label={title}
                style={styles.fill}
                onPress={() => fireAction(notification, type)}
              />
            ))}
          </View>
        )}
      </FloatingSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: Constants.statusBarHeight,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    padding: 8,
  },
  card: { paddingHorizontal: 16, paddingVertical: 12, gap: 4, backgroundColor: darkTheme.surfaceRaised },
  row: { flexDirection: 'row', gap: 8 },
  fill: { flex: 1 },
});
