// Stands in for the native modules, and for nothing of the app's own. Tests steer them through `phone`.
import { format } from 'node:util';
import { AppState, Linking, NativeModules, PermissionsAndroid, Share } from 'react-native';
import { nativeBleManager, permissionsAndroid } from './bluetooth';
import { mlKit } from './ocr';
import { phone, resetPhone } from './phone';
import { nativeBackupFolder } from './picked-folders';
import { linking, share } from './sharing';
import { eraseDatabases } from './sqlite';

jest.mock(
  '../../node_modules/expo-sqlite/build/ExpoSQLite',
  () => jest.requireActual('./sqlite').nativeSqlite,
);
// It would look for a development server.
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));
jest.mock(
  '../../node_modules/expo-file-system/src/ExpoFileSystem',
  () => jest.requireActual('./file-system').nativeFileSystem,
);
jest.mock('expo-document-picker', () => jest.requireActual('./file-system').expoDocumentPicker);
jest.mock('../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => {
  const { phone: current } = jest.requireActual('./phone');
  return {
    activate: async (tag: string) => current.keptAwake.add(tag),
    deactivate: async (tag: string) => current.keptAwake.delete(tag),
  };
});
jest.mock(
  '../../node_modules/expo-local-authentication/build/ExpoLocalAuthentication',
  () => jest.requireActual('./local-authentication').nativeLocalAuthentication,
);
jest.mock(
  '../../node_modules/expo-print/build/ExponentPrint',
  () => jest.requireActual('./sharing').nativePrint,
);
jest.mock('expo-sharing', () => jest.requireActual('./sharing').expoSharing);
jest.mock('expo-image', () => {
  const actual = jest.requireActual('expo-image');
  Object.assign(actual.Image, jest.requireActual('./images').imageLoading);
  return actual;
});
jest.mock('expo-image-picker', () => jest.requireActual('./images').expoImagePicker);
jest.mock('expo-image-manipulator', () => jest.requireActual('./images').expoImageManipulator);
jest.mock('react-native-view-shot', () => jest.requireActual('./images').viewShot);
jest.mock('expo-camera', () => jest.requireActual('./camera').expoCamera);
jest.mock('../../node_modules/expo-mlkit-ocr/build/ExpoMlkitOcrModule', () =>
  jest.requireActual('./ocr').vision(),
);
jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));
jest.mock('expo-haptics', () => {
  const { phone: current } = jest.requireActual('./phone');
  return {
    ...jest.requireActual('expo-haptics'),
    selectionAsync: async () => current.haptics.push('selection'),
    performAndroidHapticsAsync: async (type: string) => current.haptics.push(type),
  };
});

jest.mock('expo-localization', () => {
  const { phone: current } = jest.requireActual('./phone');
  return { getLocales: () => current.languages.map((languageCode) => ({ languageCode })) };
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

Object.assign(NativeModules, { TextRecognition: mlKit, BleManager: nativeBleManager });
Object.assign(PermissionsAndroid, permissionsAndroid);
Object.assign(globalThis.expo.modules, {
  BackupFolder: nativeBackupFolder,
  SecureWindow: { setSecure: async (secure: boolean) => void (phone.secureWindow = secure) },
});
Object.assign(Linking, linking);
Object.assign(Share, { share });
Object.defineProperty(AppState, 'currentState', { get: () => phone.appState });
Object.assign(AppState, {
  addEventListener(event: string, listener: (state: string) => void) {
    if (event === 'change') phone.appStateListeners.add(listener);
    return { remove: () => phone.appStateListeners.delete(listener) };
  },
});

beforeEach(() => {
  eraseDatabases();
  resetPhone();
});
afterAll(eraseDatabases);

// Collected and not thrown, because React and the app would catch what is thrown at the call.
const loggedErrors: string[] = [];
console.error = (...parts) => void loggedErrors.push(new Error(format(...parts)).stack!);
afterEach(() => {
  if (loggedErrors.length > 0)
    throw new Error(`console.error was called:\n${loggedErrors.splice(0).join('\n\n')}`);
});
