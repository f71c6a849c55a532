import { useEffect, useState } from 'react';
import { discardPhoto } from '@/device/camera/camera';
import { pickPhoto } from '@/device/camera/camera-roll';
import { photoToShow } from '@/device/camera/shrink';
import { readListText } from '@/device/ocr/ocr';
import { preloadRecogniser } from '@/device/ocr/reader-files';
import type { OnProgress } from '@/device/ocr/reader-types';
import { AppError } from '@/domain/base/errors';
import { readPriceList } from '@/domain/scanning/price-list';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { Button } from '@/ui/controls/button';
import { Banner, Message } from '@/ui/controls/status';
import { layout, Stack } from '@/ui/layout';
import { present, type Answers } from '@/ui/overlays/present';
import { ScrollScreen } from '@/ui/screen';
import { useAction } from '@/ui/use-action';
import { CameraSheet, ReadingPhoto } from './camera-sheet';
import type { ReadList } from './price-list-review';

type OnRead = (list: ReadList) => void;

/** Reads a photo and passes what it lists to `onRead`, or keeps the problem to show to the owner. */
function useReader(onRead: OnRead) {
  const [problem, setProblem] = useState<string>();
  async function read(uri: string, onProgress: OnProgress) {
    setProblem(undefined);
    try {
      const list = readPriceList(await readListText(uri, onProgress));
      if (list.items.length > 0) onRead({ ...list, photo: await photoToShow(uri) });
      else setProblem(t('priceList.nothingFound'));
    } catch (error) {
      console.warn(error);
      setProblem(describeError(error instanceof AppError ? error : new AppError('imageUnreadable')));
    }
  }
  return { read, problem };
}

function ListCamera({ onDone }: Answers<ReadList>) {
  const { read, problem } = useReader(onDone);
  return (
    <CameraSheet
      title={t('priceList.title')}
      hint={t('priceList.cameraHint')}
      problem={problem}
      onPhoto={read}
      onClose={() => onDone(null)}
    />
  );
}

export function TakePhoto({ onRead }: { onRead: OnRead }) {
  const { read, problem } = useReader(onRead);
  const [share, setShare] = useState<number>();
  useEffect(preloadRecogniser, []);

  const photograph = useAction(async () => {
    const list = await present<ReadList>((onDone) => <ListCamera onDone={onDone} />);
    if (list) onRead(list);
  });

  const pick = useAction(async () => {
    const uri = await pickPhoto();
    if (!uri) return;
    setShare(0);
    await read(uri, setShare);
    setShare(undefined);
    discardPhoto(uri);
  });

  return (
    <ScrollScreen
      title={t('priceList.title')}
      footer={
        share !== undefined ? (
          <ReadingPhoto share={share} />
        ) : (
          <>
            <Button kind="tinted" icon="picture" label={t('business.fromGallery')} onPress={pick} />
            <Button icon="camera" label={t('priceList.useCamera')} onPress={photograph} />
          </>
        )
      }
    >
      <Message icon="camera" text={t('priceList.intro')} />
      {problem && (
        <Stack role="alert" style={layout.gutter}>
          <Banner tone="warning" text={problem} />
        </Stack>
      )}
    </ScrollScreen>
  );
}
