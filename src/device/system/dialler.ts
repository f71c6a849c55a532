import { Linking } from 'react-native';

/** Opens the phone app with the number ready, which needs no permission. False on a device that cannot call. */
export function dial(phone: string): Promise<boolean> {
  return Linking.openURL(`tel:+91${phone}`).then(
    () => true,
    () => false,
  );
}
