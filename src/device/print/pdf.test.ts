import { Platform } from 'react-native';
import { KEEP_SHARED_MS } from '@/device/files/shared-files';
import { pathOf } from '@test/fakes/file-system';
import { phone } from '@test/fakes/phone';
import { PRINT_TIMEOUT_MS, printPage, sharePdf } from './pdf';

const bill = (fileName: string) => ({ html: `<p>${fileName}</p>`, fileName, title: 'Share bill' });
const sharedNames = () => phone.sharedFiles.map((file) => file.name);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shares an A4 PDF under its readable name, and keeps only that file', async () => {
  await sharePdf(bill('TC-0001'));
  expect(phone.sharedFiles).toMatchObject([
    {
      name: 'TC-0001.pdf',
      html: '<p>TC-0001</p>',
      mimeType: 'application/pdf',
      title: 'Share bill',
      printOptions: { width: 595, height: 842, textZoom: 100, margins: { top: 36, left: 36 } },
    },
  ]);
  expect([...phone.files.keys()]).toEqual([expect.stringMatching(/\/TC-0001\.pdf$/)]);
});

test.each([
  ['TC/26-27/0001', 'TC-26-27-0001'],
  ['TC-0001 शर्मा किराना', 'TC-0001 शर्मा किराना'],
  ["Ravi's 50% #1 <b>?", 'Ravis 50 1 b'],
  ['../../shop.db', 'shop db'],
  ['a\u202Eb\n\0c', 'ab c'],
  ['🍵', 'document'],
  ['𠀀'.repeat(300), '𠀀'.repeat(60)],
])('makes file name %# safe', async (fileName, safe) => {
  await sharePdf(bill(fileName));
  expect(sharedNames()).toEqual([`${safe}.pdf`]);
});

test('two bills at once are printed in turn', async () => {
  await Promise.all([sharePdf(bill('A')), sharePdf(bill('B'))]);
  expect(sharedNames()).toEqual(['A.pdf', 'B.pdf']);
});

test('a double tap opens one sheet, and the bill can be shared again later', async () => {
  await Promise.all([sharePdf(bill('A')), sharePdf(bill('A'))]);
  expect(sharedNames()).toEqual(['A.pdf']);
  await sharePdf(bill('A'));
  expect(sharedNames()).toEqual(['A.pdf', 'A.pdf']);
});

test('sharing while the sheet is open is no error', async () => {
  phone.holdsShareSheet = true;
  const shares = Promise.all([sharePdf(bill('A')), sharePdf(bill('B'))]);
  await jest.advanceTimersByTimeAsync(1);
  phone.closeShareSheet();
  await shares;
  expect(sharedNames()).toEqual(Platform.OS === 'android' ? ['A.pdf'] : ['A.pdf', 'B.pdf']);
});

test.each([
  ['diskFull', 'pdfFailed'],
  ['printHangs', 'pdfFailed'],
  ['sharingBroken', 'shareFailed'],
] as const)('%s is %s, and the next try works', async (fault, code) => {
  phone[fault] = true;
  const failure = sharePdf(bill('A')).catch((error) => error);
  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);
  expect(await failure).toMatchObject({ code });
  phone[fault] = false;
  await sharePdf(bill('A'));
  expect(sharedNames()).toEqual(['A.pdf']);
});

test('files older than a day are removed and newer ones stay', async () => {
  for (const name of ['old', 'recent', 'new']) {
    await sharePdf(bill(name));
    jest.advanceTimersByTime(KEEP_SHARED_MS * 0.6);
  }
  expect([...phone.files.values()].map((file) => file.html)).toEqual(['<p>recent</p>', '<p>new</p>']);
});

test('a print that hangs is given up, and the next one works', async () => {
  phone.printHangs = true;
  const failed = jest.fn();
  printPage(bill('A'), 'a4').catch(failed);
  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);
  expect(failed.mock.calls).toMatchObject([[{ code: 'printFailed' }]]);
  phone.printHangs = false;
  await printPage(bill('B'), 'a4');
  expect(phone.printed).toMatchObject([{ html: '<p>B</p>' }]);
});

test('the print dialog gets a named file, which stays while it is shared too', async () => {
  await Promise.all([printPage(bill('A'), 'a5'), sharePdf(bill('B'))]);
  const [{ uri }] = phone.printed;
  expect(uri).toMatch(/^file:.*\/A\.pdf$/);
  expect(phone.files.get(pathOf(uri))).toMatchObject({ html: '<p>A</p>', printOptions: { width: 420 } });
  expect(sharedNames()).toEqual(['B.pdf']);
});
