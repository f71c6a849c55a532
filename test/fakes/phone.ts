/** A picture in the gallery or from the camera. One without a size in pixels is a file that is no image. */
export interface FakeImage {
  width?: number;
  height?: number;
  fileSize?: number;
  /** Where its QR or its drawing is, as fractions of its width and height from the top left. Without it, the scanner gives no corners. */
  code?: { left: number; top: number; right: number; bottom: number };
}

export interface FakeFile {
  bytes?: Buffer;
  html?: string;
  printOptions?: object;
  image?: FakeImage;
}

/** A line of a label. Without a place, it goes under the one before. */
export interface PrintedLine {
  text: string;
  size: number;
  left?: number;
  top?: number;
  /** What ML Kit leaves out for this line. */
  lacks?: ('frame' | 'cornerPoints')[];
}

const freshPhone = () => ({
  // What a test sets up.
  whatsAppInstalled: true,
  languages: ['en'],
  /** Writes to files and to the database fail. */
  diskFull: false,
  /** `locked` fails at opening; `corrupt` opens and fails at the first statement. */
  databaseFault: null as 'locked' | 'corrupt' | null,
  /** A copy of a database lasts until this resolves. */
  copying: null as Promise<void> | null,
  /** A commit lasts until this resolves. */
  committing: null as Promise<void> | null,
  /** What the owner picks from the gallery. Null is a cancel. */
  galleryImage: { width: 600, height: 600, fileSize: 40_000 } as FakeImage | null,
  /** What the owner had picked when Android closed the app in good order. A killed app gets nothing back. */
  pendingImage: null as FakeImage | null,
  /** What the owner picks in the document picker. Null is a cancel. */
  document: null as { name: string; bytes: Uint8Array } | null,
  cameraPermission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  /** The owner's answer to the permission prompt. */
  allowsCamera: true,
  cameraBroken: false,
  /** What the QR in any picture says. Null is a picture without one. */
  qrInPictures: 'upi://pay?pa=teacorner@examplebank&pn=Tea%20Corner' as string | null,
  playStoreInstalled: true,
  /** How the print dialog ends. */
  printDialog: 'printed' as 'printed' | 'closed' | 'broken',
  /** What is in front of the camera, and how many degrees it is turned. */
  label: [] as PrintedLine[],
  labelTilt: 0,
  recogniserBroken: false,
  /** Android loses the WebView that lays a page out, and never answers. */
  printHangs: false,
  sharingBroken: false,
  /** The share sheet stays open until `closeShareSheet()`. */
  holdsShareSheet: false,
  /** The folder that the owner picks, by its name on the memory card. Null is a cancel. */
  pickedFolder: 'Backups' as string | null,
  /** `cloud` names its files by ids. */
  folderProvider: 'card' as 'card' | 'cloud',
  /** What becomes of a file copied to a picked folder. `cut` fails midway; `garbled` reports no failure. */
  folderFault: null as 'cut' | 'garbled' | null,
  /** How many of the next listings of a picked folder come back empty, as a cloud app’s may. */
  failingListings: 0,
  /** The kinds of request to a picked folder that are never answered. */
  unansweredRequests: [] as string[],
  screenLock: 'fingerprint' as 'none' | 'pin' | 'fingerprint',
  /** How the phone's own prompt ends. `stuck` never answers. */
  ownerCheck: 'passes' as 'passes' | 'cancels' | 'lockout' | 'broken' | 'throws' | 'stuck',
  bluetooth: {
    on: true,
    /** The owner's answer to the permission prompt. */
    allowed: true,
    prompts: 0,
    granted: new Set<string>(),
    started: false,
    settled: true,
    scanning: false,
    connected: null as string | null,
    mtu: 23,
  },
  /** The receipt printer. The link drops once it has received `outOfRangeAt` bytes. */
  printer: { on: true, mtu: 185, outOfRangeAt: Infinity, received: [] as number[] },

  // What a test reads afterwards.
  sharedFiles: [] as (FakeFile & { uri: string; name: string; mimeType?: string; title?: string })[],
  printed: [] as { uri?: string; html: string; width: number; height: number }[],
  sharedTexts: [] as string[],
  /** The left, top, right and bottom of each crop. */
  crops: [] as number[][],
  mostPixelsDecoded: 0,
  openedLinks: [] as string[],
  settingsOpened: 0,
  cameraPrompts: 0,
  ownerPrompts: 0,
  /** Android shows such a window blank among the recent apps. */
  secureWindow: false,
  shutterSounds: 0,
  haptics: [] as string[],
  /** Prepared statements that have not been finalized. */
  openStatements: 0,
  /** Requests that a picked folder has left unanswered. */
  hungRequests: 0,
  /** File handles that have not been closed. */
  openFiles: 0,
  /** The tags that keep the screen on. */
  keptAwake: new Set<string>(),
  /** By decoded path. */
  files: new Map<string, FakeFile>(),

  // What the fakes keep.
  folders: new Set(['/cache', '/documents']),
  /** The picked folders that the app may still use, by path. */
  allowedFolders: new Set<string>(),
  printing: false,
  endOwnerPrompt: null as (() => void) | null,
  openSheets: [] as (() => void)[],
  appState: 'active',
  appStateListeners: new Set<(state: string) => void>(),
});

function enter(state: string) {
  phone.appState = state;
  [...phone.appStateListeners].forEach((listener) => listener(state));
}

/** The phone under the app. Every test starts with a new one. */
export const phone = {
  ...freshPhone(),
  closeShareSheet() {
    phone.openSheets.splice(0).forEach((close) => close());
  },
  /** An iPhone shows its recent apps. */
  showRecentApps: () => enter('inactive'),
  leaveApp: () => enter('background'),
  /** The owner leaves the app and comes back. Wrap it in `act`. */
  returnToApp(afterMs = 0) {
    enter('background');
    if (afterMs !== 0) jest.setSystemTime(Date.now() + afterMs);
    enter('active');
  },
};

export function resetPhone() {
  Object.assign(phone, freshPhone());
}

/** An error as Expo's native modules throw it. */
export function codedError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}
