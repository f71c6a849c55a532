import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function tapFeedback(): void {
  // On Android only this call follows the owner's touch-feedback setting and needs no VIBRATE.
  const feedback =
    Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key) : selectionAsync();
  feedback.catch(console.warn);
}
