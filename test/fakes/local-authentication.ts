// The native half of expo-local-authentication.
import { Platform } from 'react-native';
import { codedError, phone } from './phone';

const onAndroid = () => Platform.OS === 'android';
const failure = (error: string) => ({ success: false, error });

export const nativeLocalAuthentication = {
  getEnrolledLevelAsync: async () => ({ none: 0, pin: 1, fingerprint: 3 })[phone.screenLock],

  async authenticateAsync({ disableDeviceFallback }: { disableDeviceFallback?: boolean }) {
    if (phone.screenLock === 'none') return failure(onAndroid() ? 'not_enrolled' : 'passcode_not_set');
    if (onAndroid() && phone.endOwnerPrompt) return failure('app_cancel');
    if (disableDeviceFallback && phone.screenLock === 'pin') return failure('not_available');
    phone.ownerPrompts++;
    switch (phone.ownerCheck) {
      case 'passes':
        return { success: true };
      case 'cancels':
        return failure('user_cancel');
      case 'lockout':
        return failure('lockout');
      case 'broken':
        return failure(onAndroid() ? 'unknown' : 'unknown: -1004, User interaction is required.');
      case 'throws':
        throw codedError('ERR_UNEXPECTED', 'Canceled authentication due to an internal error');
      case 'stuck':
        return new Promise((resolve) => (phone.endOwnerPrompt = () => resolve(failure('user_cancel'))));
    }
  },

  // iOS has none.
  get cancelAuthenticate() {
    if (!onAndroid()) return undefined;
    return async () => {
      phone.endOwnerPrompt?.();
      phone.endOwnerPrompt = null;
    };
  },
};
