import { Alert, Linking } from 'react-native';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface DialogService {
  /** Resolves to whether the user confirmed. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  /** Opens the system's settings for this app, where a denied permission can be granted. */
  openAppSettings: () => Promise<void>;
}

export const deviceDialogs: DialogService = {
  requestConfirmation: ({ title, message, confirmLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  openAppSettings: () => Linking.openSettings(),
};
