import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CameraPreview, discardPhoto, useCameraAccess, type CameraHandle } from '@/device/camera/camera';
import { useReaderFiles } from '@/device/ocr/reader-files';
import type { OnProgress } from '@/device/ocr/reader-types';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Banner, Message, Pending } from '@/ui/controls/status';
import { layout, Row, Stack } from '@/ui/layout';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { colors, radius, size } from '@/ui/theme';
import { useAction } from '@/ui/use-action';

interface Props {
  title: string;
  hint: string;
  /** What was wrong with the last photo. It takes the hint's place. */
  problem?: string;
  /** The photo is deleted once this has finished. */
  onPhoto?(uri: string, onProgress: OnProgress): Promise<void>;
  /** In place of `onPhoto`, for a camera that needs no shutter. */
  onBarcode?(code: string): void;
  onClose(): void;
  children?: ReactNode;
}

/** A live preview that takes photos or reads barcodes. It asks for the camera, and explains a refusal. */
export function CameraSheet({ title, hint, problem, onPhoto, onBarcode, onClose, children }: Props) {
  const access = useCameraAccess();
  const camera = useRef<CameraHandle>(null);
  const [stage, setStage] = useState<'starting' | 'ready' | 'broken'>('starting');
  const { height } = useWindowDimensions();
  const [share, setShare] = useState<number>();
  const shoot = useAction(async () => {
    const uri = await camera.current?.takePhoto();
    if (!uri || !onPhoto) return;
    setShare(0);
    await onPhoto(uri, setShare).finally(() => {
      setShare(undefined);
      discardPhoto(uri);
    });
  });
  const live = access.state === 'granted' && stage !== 'broken';

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        onBarcode ? (
          <Button label={t('common.done')} onPress={onClose} />
        ) : (
          live &&
          stage === 'ready' &&
          (share !== undefined ? (
            <ReadingPhoto share={share} />
          ) : (
            <Button icon="camera" label={t('camera.shutter')} onPress={shoot} />
          ))
        )
      }
    >
      {access.state === 'asking' && <Pending error={null} refetch={access.ask} />}
      {access.state === 'denied' && (
        <Message icon="camera" text={t(access.openSettings ? 'camera.denied' : 'camera.deniedInBrowser')}>
          <Button
            label={t(access.openSettings ? 'camera.openSettings' : 'common.tryAgain')}
            onPress={access.openSettings ?? access.ask}
          />
        </Message>
      )}
      {stage === 'broken' && (
        <Message icon="camera" text={t('camera.broken')}>
          <Button label={t('common.tryAgain')} onPress={() => setStage('starting')} />
        </Message>
      )}
      {live && (
        <>
          <View style={[styles.viewfinder, { height: height * (onBarcode ? 0.35 : 0.6) }]}>
            <CameraPreview
              ref={camera}
              style={styles.preview}
              onReady={() => setStage('ready')}
              onBarcode={onBarcode}
              onError={() => setStage('broken')}
            />
          </View>
          {problem ? (
            <Stack role="alert">
              <Banner tone="warning" text={problem} />
            </Stack>
          ) : (
            <Text variant="small" align="center">
              {hint}
            </Text>
          )}
          {children}
        </>
      )}
    </Sheet>
  );
}

/** `share` is how much has been read, or 0 where that is not known. */
export function ReadingPhoto({ share }: { share: number }) {
  const files = useReaderFiles();
  const percent = (of: number) => ({ percent: Math.round(of * 100) });
  const reading = share > 0 ? t('camera.workingShare', percent(share)) : t('camera.working');
  return (
    <Row role="status" style={[layout.centred, styles.working]}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text variant="label" style={layout.shrink}>
        {files?.state === 'fetching' ? t('camera.fetching', percent(files.share)) : reading}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  viewfinder: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.ink },
  preview: { flex: 1 },
  working: { minHeight: size.mainAction },
});
