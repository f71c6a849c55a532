import { Component } from 'react';
import { Platform, View } from 'react-native';
import { pathOf, writeToCache } from './file-system';
import { codedError, phone, type FakeImage } from './phone';

const permission = () => ({ status: phone.cameraPermission, granted: phone.cameraPermission === 'granted' });

const Camera = {
  getCameraPermissionsAsync: async () => permission(),
  async requestCameraPermissionsAsync() {
    // After a refusal only the settings can grant it.
    if (phone.cameraPermission === 'undetermined') {
      phone.cameraPrompts++;
      phone.cameraPermission = phone.allowsCamera ? 'granted' : 'denied';
    }
    return permission();
  },
};

class CameraView extends Component<{
  onCameraReady?(): void;
  onMountError?(event: { message: string }): void;
}> {
  private ready = false;

  componentDidMount() {
    this.ready = permission().granted && !phone.cameraBroken;
    if (this.ready) this.props.onCameraReady?.();
    else this.props.onMountError?.({ message: 'Camera could not be started' });
  }

  async takePictureAsync({ shutterSound = true } = {}) {
    if (!this.ready) throw codedError('ERR_CAMERA_OUTPUT_NOT_READY', 'Camera is not ready yet');
    if (shutterSound) phone.shutterSounds++;
    const image = { width: 3000, height: 4000, fileSize: 6_000_000 };
    return { uri: writeToCache('jpg', { image }), width: image.width, height: image.height };
  }

  render() {
    return <View testID="camera-preview" />;
  }
}

/** In the picture's pixels. Core Image measures from the bottom. */
function cornersIn({ code, width = 0, height = 0 }: FakeImage) {
  if (!code) return [];
  return [code.top, code.bottom].flatMap((y) =>
    [code.left, code.right].map((x) => ({ x: x * width, y: (Platform.OS === 'ios' ? 1 - y : y) * height })),
  );
}

async function scanFromURLAsync(uri: string) {
  if (Platform.OS === 'android' && !phone.playStoreInstalled) {
    throw codedError('ERR_ML_KIT_UNAVAILABLE', 'MLKit is not available on this device');
  }
  const image = (uri.startsWith('file:') && phone.files.get(pathOf(uri))?.image) || {};
  // ML Kit asks for two pixels to a square, and a payment code is about 45 squares wide.
  const blurred = image.code && (image.code.right - image.code.left) * image.width < 90;
  const data = blurred ? null : phone.qrInPictures;
  const cornerPoints = cornersIn(image);
  return data === null ? [] : [{ data, cornerPoints, ...(Platform.OS === 'android' && { raw: data }) }];
}

export const expoCamera = { Camera, CameraView, scanFromURLAsync };
