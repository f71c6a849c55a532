import { phone } from '@test/fakes/phone';
import { launchShop, sees, tap, until } from '../app';

test('a return, the day’s summary and the accountant’s files', async () => {
  await launchShop(2);
  await tap(/TC-0002/, 'More', 'Return items', 'Return everything', 'Make credit note');
  await sees('Credit Note', /Against bill TC-0002/);
  await tap('Back', 'Today, 2 bills', 'Share summary');
  expect(phone.sharedTexts[0]).toContain('*Sales: ₹16*');
  await tap('Export GSTR-1 JSON', 'Send to accountant');
  await until(() =>
    expect(phone.sharedFiles.map(({ mimeType }) => mimeType)).toEqual([
      'application/json',
      'application/zip',
    ]),
  );
  await tap('Export for Tally');
  await until(() => expect(phone.sharedFiles[2]).toMatchObject({ mimeType: 'application/zip' }));
});
