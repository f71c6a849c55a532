import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef } from 'react';
import { Linking, Platform } from 'react-native';
import { AppError } from '@/domain/base/errors';
import type { CameraAccess, CameraPreviewProps } from './camera-types';
import { LONGEST_SIDE } from './photo-size';
import { usePermission, type Permission } from './use-permission';

export type { CameraHandle } from './camera-types';

const permission: Permission = {
  request: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  check: async () => (await Camera.getCameraPermissionsAsync()).granted,
};

/** Product barcodes only. QR codes are left out because a counter usually has a payment QR in view. */
const PRODUCT_BARCODES: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14'],
};

/** Android would take its largest size, and decode it whole. iOS has no such name, and stays at its usual size. */
const PICTURE_SIZE = Platform.OS === 'android' ? `${LONGEST_SIDE}x${LONGEST_SIDE * 0.75}` : undefined;

const openSettings = () => void Linking.openSettings().catch(console.warn);

export function useCameraAccess(): CameraAccess {
  return { ...usePermission(permission), openSettings };
}

/** Deletes a photo once it has been used: each takes megabytes, and an owner may scan hundreds of labels. */
export function discardPhoto(uri: string): void {
  const photo = new File(uri);
  if (photo.exists) photo.delete();
}

/** Only one preview can run at a time: unmount it when its screen loses focus. */
export function CameraPreview({ ref, style, onReady, onBarcode, onError }: CameraPreviewProps) {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      try {
        const photo = await camera.current?.takePictureAsync({ shutterSound: false, quality: 0.9 });
        if (!photo) throw new Error('The camera has closed');
        return photo.uri;
      } catch (cause) {
        throw new AppError('imageUnreadable', { cause });
      }
    },
  }));

  return (
    <CameraView
      ref={camera}
      style={style}
      facing="back"
      pictureSize={PICTURE_SIZE}
      barcodeScannerSettings={onBarcode && PRODUCT_BARCODES}
      onBarcodeScanned={onBarcode && (({ data }) => onBarcode(data))}
      onCameraReady={onReady}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
}
