// Plain getUserMedia: expo-camera's browser code brings a barcode reader that loads from a CDN.
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { AppError } from '@/domain/base/errors';
import { watchForBarcodes } from './barcode-reader.web';
import type { CameraAccess, CameraPreviewProps } from './camera-types';
import { usePermission, type Permission } from './use-permission';

export type { CameraHandle } from './camera-types';

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

const openCamera = () =>
  navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: 1920 } });

const closeCamera = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

const permission: Permission = {
  // A missing or busy camera does not count as a refused permission. The preview reports those.
  request: () =>
    openCamera()
      .then(closeCamera)
      .then(
        () => true,
        (error: DOMException) => error.name !== 'NotAllowedError',
      ),
  check: async () => (await navigator.permissions.query({ name: 'camera' })).state === 'granted',
};

export function useCameraAccess(): CameraAccess {
  return { ...usePermission(permission), openSettings: null };
}

/** Releases a picked file, which the page holds until then. A camera shot is a data URI and needs no clean-up. */
export function discardPhoto(uri: string): void {
  URL.revokeObjectURL(uri);
}

export function CameraPreview({ ref, style, onReady, onBarcode, onError }: CameraPreviewProps) {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent((error: unknown) => onError?.(error));

  useEffect(() => {
    const opening = openCamera();
    opening.then(
      (stream) => {
        if (video.current) video.current.srcObject = stream;
      },
      (error) => fail(error),
    );
    return () => void Promise.allSettled([opening.then(closeCamera)]);
  }, []);

  const scanning = onBarcode !== undefined;
  const report = useEffectEvent((code: string) => onBarcode?.(code));
  useEffect(() => {
    if (!scanning || !video.current) return;
    const watching = new AbortController();
    watchForBarcodes(video.current, (code) => report(code), watching.signal).catch((error) => fail(error));
    return () => watching.abort();
  }, [scanning]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const source = video.current;
      if (!source?.videoWidth) throw new AppError('imageUnreadable');
      const canvas = document.createElement('canvas');
      canvas.width = source.videoWidth;
      canvas.height = source.videoHeight;
      canvas.getContext('2d')?.drawImage(source, 0, 0);
      return canvas.toDataURL('image/jpeg', 0.9);
    },
  }));

  return (
    <View style={style}>
      <video ref={video} style={FILL} autoPlay muted playsInline onLoadedData={() => onReady?.()} />
    </View>
  );
}
