import { Share } from 'react-native';
import { phone } from '@test/fakes/phone';
import { hasWhatsApp, openWhatsApp, shareText } from './share';
import { webLink } from './whatsapp-links';

test.each([
  ['9876543210', '919876543210'],
  ['+91 98765 43210', '919876543210'],
  ['9198765432', '919198765432'],
  [null, null],
])('addresses %s as %s and keeps the text whole', async (number, addressed) => {
  const text = 'चाय & more + 5% #1\n&phone=1 ₹32 🍵';
  expect(await hasWhatsApp()).toBe(true);
  expect(await openWhatsApp({ text, phone: number })).toBe(true);
  const { searchParams } = new URL(phone.openedLinks[0]);
  expect([searchParams.get('phone'), searchParams.get('text')]).toEqual([addressed, text]);
});

test('the browser link goes to wa.me, and half an emoji does not break it', () => {
  expect(webLink({ text: 'a b\ud83c', phone: '9876543210' })).toBe('https://wa.me/919876543210?text=a%20b');
  expect(webLink({ text: 'a', phone: null })).toBe('https://wa.me/?text=a');
});

test('without WhatsApp nothing opens, and the share sheet still takes the text', async () => {
  phone.whatsAppInstalled = false;
  expect(await hasWhatsApp()).toBe(false);
  expect(await openWhatsApp({ text: 'Bill', phone: null })).toBe(false);
  await shareText('Bill');
  expect(phone.sharedTexts).toEqual(['Bill']);
});

test('a share sheet that fails is reported', async () => {
  phone.sharingBroken = true;
  await expect(shareText('Bill')).rejects.toMatchObject({ code: 'shareFailed' });
});

test('a share sheet that never answers does not hold up the next tap', async () => {
  jest.spyOn(Share, 'share').mockReturnValueOnce(new Promise(() => undefined));
  await expect(shareText('Bill')).resolves.toBeUndefined();
});
