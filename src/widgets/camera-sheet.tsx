import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CameraPreview, useCameraAccess, type CameraHandle } from '@/device/camera';
import { t } from '@/i18n';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Message, Pending } from '@/ui/status';
import { Text } from '@/ui/text';
import { colors, radius } from '@/ui/theme';
import { useAction } from '@/ui/use-action';

interface Props {
  title: string;
  hint: string;
  onPhoto(uri: string): Promise<void>;
  onClose(): void;
}

/** A live preview with a shutter button. It asks for the camera, and explains a refusal. */
export function CameraSheet({ title, hint, onPhoto, onClose }: Props) {
  const access = useCameraAccess();
  const camera = useRef<CameraHandle>(null);
  const [stage, setStage] = useState<'starting' | 'ready' | 'broken'>('starting');
  const { height } = useWindowDimensions();
  const shoot = useAction(async () => camera.current && onPhoto(await camera.current.takePhoto()));
  const live = access.state === 'granted' && stage !== 'broken';

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        live && stage === 'ready' && <Button icon="camera" label={t('camera.shutter')} onPress={shoot} />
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
          <View style={[styles.viewfinder, { height: height * 0.6 }]}>
            <CameraPreview
              ref={camera}
              style={styles.preview}
              onReady={() => setStage('ready')}
              onError={() => setStage('broken')}
            />
          </View>
          <Text variant="small" align="center">
            {hint}
          </Text>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.ink },
  preview: { flex: 1 },
});
