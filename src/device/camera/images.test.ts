import { Platform } from 'react-native';
import { writeToCache } from '@test/fakes/file-system';
import { phone } from '@test/fakes/phone';
import { imageFromPhoto, pendingPickedImage, pickImage } from './images';

const FIVE_MB = 5 * 1024 * 1024;

function pngSize(dataUri: string | null) {
  if (dataUri === null) return null;
  expect(dataUri).toMatch(/^data:image\/png;base64,iVBORw0KGgo/);
  const bytes = Buffer.from(dataUri.split(',')[1], 'base64');
  return `${bytes.readUInt32BE(16)}x${bytes.readUInt32BE(20)}`;
}

test.each([
  [1080, 2400, '360x800'],
  [4000, 3000, '800x600'],
  [800, 800, '800x800'],
  [200, 150, '200x150'],
  [4000, 1, '800x1'],
])('a picked %ix%i image becomes a %s PNG', async (width, height, size) => {
  phone.galleryImage = { width, height };
  expect(pngSize(await pickImage())).toBe(size);
});

test.each([
  [{ left: 0.25, right: 0.75, top: 0.2, bottom: 0.425 }, [194, 404, 886, 1096], '692x692'],
  [{ left: 0, right: 1, top: 0.55, bottom: 1 }, [0, 1169, 1080, 2400], '702x800'],
])('a screenshot with a code at %j is cropped to it, with a margin', async (code, crop, size) => {
  phone.galleryImage = { width: 1080, height: 2400, code };
  expect(pngSize(await pickImage())).toBe(size);
  expect(phone.crops).toEqual([crop]);
});

test('a small code in a screenshot of three screens is found, and keeps its pixels', async () => {
  const code = { left: 0.375, right: 0.625, top: 0.5, bottom: 0.5375 };
  phone.galleryImage = { width: 1080, height: 7200, code };
  expect(pngSize(await pickImage())).toBe('346x346');
});

test('a signature is cut out of its sheet before it is shrunk, and a blank sheet is left whole', async () => {
  phone.galleryImage = { width: 3000, height: 4000 };
  expect(pngSize(await pickImage('artwork'))).toBe('300x400');
  phone.galleryImage.code = { left: 0.3, right: 0.7, top: 0.5, bottom: 0.6 };
  expect(pngSize(await pickImage('artwork'))).toBe('400x142');
  expect(phone.crops).toEqual([[843, 1967, 2157, 2433]]);
});

test('cancelling gives null', async () => {
  phone.galleryImage = null;
  expect(await pickImage()).toBeNull();
});

test('the gallery limit is 5 MB, and a camera shot has none', async () => {
  phone.galleryImage = { width: 900, height: 900, fileSize: FIVE_MB };
  expect(pngSize(await pickImage())).toBe('800x800');
  phone.galleryImage.fileSize = FIVE_MB + 1;
  await expect(pickImage()).rejects.toMatchObject({ code: 'imageTooLarge' });
  expect(pngSize(await imageFromPhoto(writeToCache('jpg', { image: phone.galleryImage })))).toBe('800x800');
});

test('a file that is no image, or a picker that fails, is unreadable', async () => {
  phone.galleryImage = { fileSize: 100 };
  await expect(pickImage()).rejects.toMatchObject({ code: 'imageUnreadable' });
  phone.diskFull = true;
  await expect(pickImage()).rejects.toMatchObject({ code: 'imageUnreadable' });
});

test('a pick that outlived the app is handed over once, on Android', async () => {
  phone.pendingImage = { width: 1000, height: 1000 };
  expect(pngSize(await pendingPickedImage())).toBe(Platform.OS === 'android' ? '800x800' : null);
  expect(await pendingPickedImage()).toBeNull();
});
