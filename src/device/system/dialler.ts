import { Linking } from 'react-native';

/** A foreign number has its own country code, and a toll-free one takes none. */
const isDialledAsItIs = (phone: string) => /^(\+|1800)/.test(phone);

/** Opens the phone app with the number ready, which needs no permission. False on a device that cannot call. */
export function dial(phone: string): Promise<boolean> {
  return Linking.openURL(`tel:${isDialledAsItIs(phone) ? '' : '+91'}${phone}`).then(
    () => true,
    () => false,
  );
}
