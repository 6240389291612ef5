import { Alert } from 'react-native';

import type { DialogService } from './interfaces/DialogService';

export const dialogService: DialogService = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        // Android: the back button and a tap outside the dialog dismiss it.
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
