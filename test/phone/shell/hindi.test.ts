import { phone } from '@test/fakes/phone';
import { launch, launchShop, press, sees, tap, until } from '../app';

test('the app follows the phone’s language, until the owner chooses', async () => {
  phone.languages = ['mr', 'hi', 'en'];
  await launch();
  await sees('अपनी दुकान बनाएँ');
  await press('radio', 'English');
  await sees('Create your business');
});

test('in Hindi, a bill and its PDF are in Hindi', async () => {
  phone.languages = ['hi'];
  await launchShop(2);
  await sees('आज, 2 बिल');
  await tap(/TC-0001/, 'WhatsApp पर भेजें');
  await until(() => expect(phone.sharedFiles[0]?.html).toMatch(/lang="hi"[^]*टैक्स इनवॉइस[^]*सोलह रुपये/));
});
