import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { expoImagePicker } from '@test/fakes/images';
import { phone } from '@test/fakes/phone';
import { button, launch, launchShop, misses, press, relaunch, sees, tap, type, until } from '../app';

/** The gallery never answers the app that opened it. Only an app that was closed in good order is `handedOver` the pick. */
async function killInGallery(opener = 'From gallery', handedOver: typeof phone.pendingImage = null) {
  jest.spyOn(expoImagePicker, 'launchImageLibraryAsync').mockReturnValueOnce(new Promise(() => {}));
  await tap(opener);
  phone.pendingImage = handedOver;
  await relaunch();
}

const holds = (label: string, text: string) =>
  until(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text));

test('the first business comes back as typed, and its QR is asked for again', async () => {
  await launch();
  await tap('Create your business');
  await type({ 'Business name': 'चाय Corner', 'UPI ID': 'teacorner@examplebank' });
  await killInGallery();
  await sees('The picture was not added');
  await tap('Choose it again');
  await holds('Business name', 'चाय Corner');
  await holds('UPI ID', 'teacorner@examplebank');
  await button('Remove');

  await tap('Save');
  await sees('चाय Corner', 'No bills yet. Tap + to create one.');
  await relaunch();
  await sees('No bills yet. Tap + to create one.');
  await misses('Business name');
});

test('a signature that is handed over, or chosen again, becomes the signature, in view', async () => {
  await launch();
  await tap('Create your business', 'Logo, bank, numbering and more');
  await killInGallery('Add signature', phone.galleryImage);
  if (Platform.OS === 'ios') await tap('Choose it again');
  await button('Remove signature');
  await button('From gallery');
});

test('changes to a saved business come back, and still count as unsaved', async () => {
  await launchShop();
  await press('tab', 'Settings');
  await tap('Edit Tea Corner');
  await type({ 'Business name': 'Tea House' });
  await killInGallery();
  await tap('Not now');
  await sees('Edit business');
  await holds('Business name', 'Tea House');

  await tap('Back', 'Keep editing', 'Save');
  await sees('Tea House', 'No bills yet. Tap + to create one.');
});

test('a gallery that returns leaves no form to reopen', async () => {
  await launchShop();
  await press('tab', 'Settings');
  await tap('Edit Tea Corner', 'From gallery');
  await button('Remove');
  await relaunch();
  await sees('No bills yet. Tap + to create one.');
  await misses('Edit business');
});
