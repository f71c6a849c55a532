import { Component } from 'react';
import { Platform, View } from 'react-native';
import { writeToCache } from './file-system';
import { codedError, phone } from './phone';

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

async function scanFromURLAsync() {
  if (Platform.OS === 'android' && !phone.playStoreInstalled) {
    throw codedError('ERR_ML_KIT_UNAVAILABLE', 'MLKit is not available on this device');
  }
  const data = phone.qrInPictures;
  return data === null ? [] : [Platform.OS === 'android' ? { data, raw: data } : { data }];
}

export const expoCamera = { Camera, CameraView, scanFromURLAsync };
