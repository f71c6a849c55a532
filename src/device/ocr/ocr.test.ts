import { Platform } from 'react-native';
import { pickPhoto } from '@/device/camera/camera-roll';
import { photoToShow } from '@/device/camera/shrink';
import { readLabel } from '@/domain/scanning/label';
import { sizeOf } from '@/domain/scanning/label-text';
import { readPriceList } from '@/domain/scanning/price-list';
import { writeToCache } from '@test/fakes/file-system';
import { phone } from '@test/fakes/phone';
import { readListText, readText } from './ocr';

const read = () => readText(writeToCache('jpg', { image: { width: 3000, height: 4000 } }));
const names = async () => readLabel(await read()).names;

test.each([0, 12, -20])('at %d°, lines and words have their true corners', async (tilt) => {
  phone.labelTilt = tilt;
  phone.label = [
    { text: 'Made with the best of butter', size: 30 },
    { text: 'Biscuit', size: 80 },
  ];
  const [small, large] = await read();
  expect(small.words.map(({ text }) => text)).toEqual(['Made', 'with', 'the', 'best', 'of', 'butter']);
  const near = (value: number) => expect.closeTo(value, -1);
  expect([small, small.words[3], large].map(({ corners }) => sizeOf(corners))).toEqual(
    [30, 30, 80].map(near),
  );
  expect(small.corners[0]).toEqual({ x: near(1000), y: near(1000) });
});

test('leaves no copy of the photo behind', async () => {
  await read();
  expect(phone.files.size).toBe(1);
});

test('a photo of 50 megapixels is picked, read and shown without ever being decoded whole', async () => {
  phone.galleryImage = { width: 8160, height: 6120 };
  const uri = await pickPhoto();
  await Promise.all([readText(uri), readListText(uri)]);
  expect(await photoToShow(uri)).toMatchObject({ uri: expect.stringMatching(/^data:image/), width: 2560 });
  expect([phone.mostPixelsDecoded, phone.files.size]).toEqual([2560 * 1920, 1]);
});

if (Platform.OS === 'android') {
  test('a Hindi line replaces the nonsense that the Latin model makes of it', async () => {
    phone.label = [
      { text: 'Turmeric Powder', size: 50 },
      { text: 'हल्दी पाउडर', size: 80 },
      { text: 'चाय', size: 40 },
      { text: 'घी', size: 30 },
    ];
    expect(await names()).toEqual(['हल्दी पाउडर', 'Turmeric Powder', 'चाय', 'घी']);
  });

  test('a Hindi price list keeps a price that is in Devanagari digits', async () => {
    phone.label = [
      { text: 'चाय', size: 40, top: 0 },
      { text: '१०', size: 40, top: 0, left: 600 },
    ];
    const lines = await readListText(writeToCache('jpg', { image: { width: 3000, height: 4000 } }));
    expect(readPriceList(lines).items).toMatchObject([{ name: 'चाय', ratePaise: 1000 }]);
  });

  test('ranks by the corners, then by the frame, then by reading order', async () => {
    phone.label = [
      { text: 'First', size: 90, lacks: ['cornerPoints', 'frame'] },
      { text: 'Second', size: 95, lacks: ['cornerPoints', 'frame'] },
      { text: 'Cornered', size: 40 },
      { text: 'Framed', size: 60, lacks: ['cornerPoints'] },
    ];
    expect(await names()).toEqual(['Framed', 'Cornered', 'First', 'Second']);
  });
}
