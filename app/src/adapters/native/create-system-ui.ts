import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Alert, Linking, Share } from 'react-native';
import type { Adapters } from '../adapters';
import type { SystemUi } from '../system-ui';

const KEEP_AWAKE_TAG = 'SystemUi';

export function createSystemUi(logError: Adapters['logError']): SystemUi {
  let isDisplayKeptAwake = false;
  return {
    showDialog: ({ title, message, buttons }) =>
      new Promise((resolve) => {
        const alertButtons = buttons.map(({ value, label, style }) => ({
          text: label,
          style,
          onPress: () => resolve(value),
        }));
        Alert.alert(title, message, alertButtons, { cancelable: true, onDismiss: () => resolve(null) });
      }),
    async shareText(text) {
      await Share.share({ message: text });
    },
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openAppSettings: () => Linking.openSettings(),
    async setDisplayKeptAwake(isKeptAwake) {
      // Android rejects even a redundant call when the car has started the app without an activity.
      if (isKeptAwake !== isDisplayKeptAwake) {
        isDisplayKeptAwake = isKeptAwake;
        if (isKeptAwake) {
          await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
        } else {
          await deactivateKeepAwake(KEEP_AWAKE_TAG);
        }
      }
    },
    playHaptic(kind) {
      const feedback = kind === 'selection' ? selectionAsync() : impactAsync(ImpactFeedbackStyle.Medium);
      feedback.catch(logError);
    },
  };
}
