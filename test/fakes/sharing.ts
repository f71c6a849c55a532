// Printing, the share sheets and links to other apps.
import { basename } from 'node:path/posix';
import { Platform } from 'react-native';
import { pathOf, writeToCache } from './file-system';
import { codedError, phone } from './phone';

const forever = () => new Promise<never>(() => {});

/** The native half of expo-print. The library's own JavaScript runs on top, and refuses a print while one is open. */
export const nativePrint = {
  async print({ uri, html, ...printOptions }: { uri?: string; html?: string }) {
    // HTML is laid out in a WebView here too.
    if (html && phone.printHangs) return forever();
    if (phone.printDialog === 'broken') throw codedError('ERR_UNEXPECTED_PRINT', 'Could not print');
    const file = uri ? phone.files.get(pathOf(uri)) : { html, printOptions };
    if (!file) throw codedError('ERR_INVALID_URL', 'Could not read the file');
    if (phone.printDialog === 'printed') phone.printed.push({ uri, html: file.html, ...file.printOptions });
    // Android does not tell.
    else if (Platform.OS === 'ios') throw codedError('ERR_PRINT_INCOMPLETE', 'Printing did not complete');
  },
  async printToFileAsync({ html, ...printOptions }: { html: string }) {
    if (phone.printing || phone.printHangs) return forever();
    phone.printing = true;
    // Long enough for a second call to overlap, without a timer that a test would have to advance.
    for (let turn = 0; turn < 20; turn++) await Promise.resolve();
    phone.printing = false;
    return { uri: writeToCache('pdf', { html, printOptions }), numberOfPages: 1 };
  },
};

export const expoSharing = {
  async shareAsync(uri: string, options: { mimeType?: string; dialogTitle?: string } = {}) {
    if (Platform.OS === 'android' && phone.openSheets.length > 0) {
      throw codedError('ERR_SHARING_IN_PROGRESS', 'Another share request is being processed now.');
    }
    const file = uri.startsWith('file://') && phone.files.get(pathOf(uri));
    if (!file || phone.sharingBroken) throw codedError('ERR_SHARING_FAILED', 'Failed to share the file');
    const { mimeType, dialogTitle: title } = options;
    phone.sharedFiles.push({ ...file, uri, name: basename(pathOf(uri)), mimeType, title });
    if (phone.holdsShareSheet) await new Promise<void>((close) => phone.openSheets.push(close));
  },
};

export async function share({ message }: { message: string }) {
  if (phone.sharingBroken) throw codedError('E_UNABLE_TO_OPEN_DIALOG', 'Failed to open share dialog');
  phone.sharedTexts.push(message);
  return { action: 'sharedAction' };
}

const isHandled = (url: string) =>
  url.startsWith('whatsapp://') ? phone.whatsAppInstalled : url.startsWith('https://');

export const linking = {
  canOpenURL: async (url: string) => isHandled(url),
  async openURL(url: string) {
    if (!isHandled(url)) throw new Error(`Could not open URL '${url}'`);
    phone.openedLinks.push(url);
  },
  async openSettings() {
    phone.settingsOpened++;
  },
};
