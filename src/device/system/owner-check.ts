/** The result of asking for the phone's fingerprint, face or PIN. `fault` means that the phone could not ask. */
export type OwnerCheck = 'passed' | 'refused' | 'lockout' | 'noScreenLock' | 'fault';
