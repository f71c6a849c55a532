import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import { whileOutsideApp } from './outside-app';
import type { OwnerCheck } from './owner-check';

const RESULT_BY_ERROR: Partial<Record<LocalAuthenticationError, OwnerCheck>> = {
  user_cancel: 'refused',
  system_cancel: 'refused',
  app_cancel: 'refused',
  user_fallback: 'refused',
  authentication_failed: 'refused',
  timeout: 'refused',
  lockout: 'lockout',
  not_enrolled: 'noScreenLock',
  passcode_not_set: 'noScreenLock',
};

/** A PIN, pattern or password is enough. */
export function hasScreenLock(): Promise<boolean> {
  return getEnrolledLevelAsync().then(
    (level) => level !== SecurityLevel.NONE,
    () => false,
  );
}

/** Asks for the phone's fingerprint, face or PIN. The phone itself offers the PIN when the sensor fails. */
export async function checkOwner(promptMessage: string, cancelLabel: string): Promise<OwnerCheck> {
  try {
    const result = await whileOutsideApp(() => authenticateAsync({ promptMessage, cancelLabel }));
    if (result.success) return 'passed';
    // Android turns every request away while it waits on an earlier one, even one whose prompt never showed.
    if (result.error === 'app_cancel' && Platform.OS === 'android') await cancelAuthenticate();
    return RESULT_BY_ERROR[result.error] ?? 'fault';
  } catch {
    return 'fault';
  }
}
