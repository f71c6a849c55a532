import { crc32, deflateSync } from 'node:zlib';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { pathOf, writeToCache } from './file-system';
import { codedError, phone, type FakeImage } from './phone';

function pickResult(image: FakeImage | null) {
  if (!image) return { canceled: true, assets: null };
  const asset = { uri: writeToCache('jpg', { image }), width: 0, height: 0, ...image };
  return { canceled: false, assets: [asset] };
}

export const expoImagePicker = {
  async launchImageLibraryAsync({ allowsEditing = false, quality = 1 } = {}) {
    if (allowsEditing && Platform.OS === 'android') console.error('A crop that fails crashes the app');
    return pickResult(quality < 1 ? decoded(phone.galleryImage) : phone.galleryImage);
  },
  async getPendingResultAsync() {
    const image = phone.pendingImage;
    phone.pendingImage = null;
    return image && Platform.OS === 'android' ? pickResult(image) : null;
  },
};

/** A real PNG, black within `ink` and white elsewhere. */
function png(width: number, height: number, ink: FakeImage['code']) {
  const rows = Buffer.alloc((width + 1) * height, 255);
  for (let y = 0, start = 0; y < height; y++, start += width + 1) {
    rows[start] = 0;
    if (ink && y >= ink.top * height && y < ink.bottom * height)
      rows.fill(0, start + 1 + Math.round(ink.left * width), start + 1 + Math.round(ink.right * width));
  }
  const uint32 = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const chunk = (type: string, ...parts: Buffer[]) => {
    const body = Buffer.concat([Buffer.from(type), ...parts]);
    return [uint32(body.length - 4), body, uint32(crc32(body))];
  };
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    ...chunk('IHDR', uint32(width), uint32(height), Buffer.from([8, 0, 0, 0, 0])),
    ...chunk('IDAT', deflateSync(rows)),
    ...chunk('IEND'),
  ]);
}

function imageRef(width: number, height: number, code: FakeImage['code']) {
  let released = false;
  return {
    width,
    height,
    release: () => void (released = true),
    async saveAsync({ format = 'jpeg', base64 = false } = {}) {
      if (released) throw new Error('Cannot use shared object that was already released');
      const bytes = format === 'png' ? png(width, height, code) : Buffer.from('ffd8ff', 'hex');
      const uri = writeToCache(format, { image: { width, height, code } });
      return { uri, width, height, base64: base64 ? bytes.toString('base64') : null };
    },
  };
}

/** The parts of expo-image that are not a view. It decodes a picture at no more than the size asked for. */
export const imageLoading = {
  async loadAsync({ uri }: { uri: string }, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
    const { width = 0, height = 0 } = phone.files.get(pathOf(uri))?.image ?? {};
    if (!width) throw codedError('ERR_IMAGE_LOAD_FAILED', `Failed to load the image: ${uri}`);
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    return decoded({ width: Math.round(width * scale), height: Math.round(height * scale), release() {} });
  },
  clearDiskCache: async () => true,
};

/** Notes that all of a picture's pixels are in memory. */
export function decoded<Picture extends FakeImage | null | undefined>(picture: Picture): Picture {
  phone.mostPixelsDecoded = Math.max(phone.mostPixelsDecoded, (picture?.width ?? 0) * (picture?.height ?? 0));
  return picture;
}

function manipulate(uri: string | FakeImage) {
  const source = decoded(typeof uri === 'string' ? phone.files.get(pathOf(uri))?.image : uri);
  let size = source;
  let code = source?.code;
  const context = {
    crop({ originX, originY, width, height }: Record<'originX' | 'originY' | 'width' | 'height', number>) {
      const [right, bottom] = [originX + width, originY + height];
      if (Math.min(originX, originY) < 0 || right > size.width || bottom > size.height)
        throw new Error('x + width must be <= bitmap.width()');
      phone.crops.push([originX, originY, right, bottom]);
      size = { width, height };
      code = undefined;
      return context;
    },
    resize(target: { width: number; height: number }) {
      size = target;
      return context;
    },
    async renderAsync() {
      if (!source?.width) throw codedError('ERR_IMAGE_LOADING_FAILED', `Could not load the image: ${uri}`);
      if (!size?.width || !size.height) throw new Error('width and height must be > 0');
      return imageRef(size.width, size.height, code);
    },
    release() {},
  };
  return context;
}

export const expoImageManipulator = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
};

export const viewShot = {
  async captureRef(
    { current }: { current: { props: { collapsable?: boolean; style?: object } } | null },
    { result = 'tmpfile', format = 'png' },
  ) {
    // Android leaves a view that may be collapsed out of its tree.
    if (current?.props.collapsable !== false) throw new Error('No view found with that tag');
    // A view is captured at the screen's density. Nothing is laid out here, so its height is made up.
    const { width: units } = StyleSheet.flatten<{ width?: number }>(current.props.style ?? {});
    const [width, height] = units ? [Math.round(units * PixelRatio.get()), 80] : [1080, 1600];
    if (format === 'raw' && Platform.OS === 'android')
      return `${width}:${height}|${Buffer.alloc(width * height * 4, '000000ff', 'hex').toString('base64')}`;
    const bytes = png(width, height, { left: 0, top: 0, right: 1, bottom: 1 });
    return result === 'base64' ? bytes.toString('base64') : writeToCache('png', { bytes });
  },
};
