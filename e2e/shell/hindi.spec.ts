import { App, GST_SHOP } from '../support/app';
import { expectAccessible } from '../support/axe';
import { expect, test } from '../support/test';

test.describe('on a phone set to Hindi', () => {
  test.use({ locale: 'hi-IN' });

  test('the first bill is made in Hindi, and Settings changes the language for good', async ({ page }) => {
    const app = new App(page);
    await page.goto('/');
    await app.tap('अपनी दुकान बनाएँ');
    await app.type({ 'दुकान का नाम': 'शर्मा किराना' });
    await app.tap('सेव करें', 'नया बिल', 'नया सामान', 'बिल में जोड़ें');
    await app.sees('इसे भरें।');
    await app.type({ दाम: '३२' });
    await app.tap('बिल में जोड़ें', 'सेव करें', 'नकद');
    await app.sees('चुकता, नकद', '₹32.00');
    await expect(page.locator('html')).toHaveAttribute('lang', 'hi-IN');
    await expectAccessible(page);

    await app.tap('वापस');
    await app.openTab('सेटिंग');
    await app.choose('English');
    await app.sees('Counter mode');
    await page.reload();
    await app.openTab('Bills');
    await app.sees('Paid, Cash');
  });
});

test('a business’s bills can be in Hindi while the app is in English', async ({ page }) => {
  const app = new App(page);
  await app.start(GST_SHOP, { name: 'चाय', price: '15', gst: '5%' });
  await app.openTab('Settings');
  await app.tap('Edit Tea Corner', 'Logo, bank, numbering and more');
  await app.choose('हिन्दी');
  await app.tap('Save');
  await app.openTab('Bills');
  await app.bill('चाय', 'चाय');
  await app.sees('टैक्स इनवॉइस', 'कुल: बत्तीस रुपये मात्र', 'Share to WhatsApp');
  expect((await app.whatsAppLink('Share to WhatsApp')).searchParams.get('text')).toContain('*कुल: ₹32.00*');
});
