import { useEffect, useState } from 'react';
import { discardPhoto } from '@/device/camera/camera';
import { pickPhoto } from '@/device/camera/camera-roll';
import { preloadRecogniser, readListText } from '@/device/ocr/ocr';
import { AppError } from '@/domain/base/errors';
import { readPriceList, type ListedItem } from '@/domain/scanning/price-list';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { Button } from '@/ui/controls/button';
import { Banner, Message } from '@/ui/controls/status';
import { layout, Stack } from '@/ui/layout';
import { present, type Answers } from '@/ui/overlays/present';
import { ScrollScreen } from '@/ui/screen';
import { useAction } from '@/ui/use-action';
import { CameraSheet, ReadingPhoto } from './camera-sheet';

type OnRead = (items: ListedItem[]) => void;

/** Reads a photo and passes its items to `onRead`, or keeps the problem to show to the owner. */
function useReader(onRead: OnRead) {
  const [problem, setProblem] = useState<string>();
  async function read(uri: string) {
    setProblem(undefined);
    try {
      const items = readPriceList(await readListText(uri));
      if (items.length > 0) onRead(items);
      else setProblem(t('priceList.nothingFound'));
    } catch (error) {
      console.warn(error);
      setProblem(describeError(error instanceof AppError ? error : new AppError('imageUnreadable')));
    }
  }
  return { read, problem };
}

function ListCamera({ onDone }: Answers<ListedItem[]>) {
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
  const [reading, setReading] = useState(false);
  useEffect(preloadRecogniser, []);

  const photograph = useAction(async () => {
    const items = await present<ListedItem[]>((onDone) => <ListCamera onDone={onDone} />);
    if (items) onRead(items);
  });

  const pick = useAction(async () => {
    const uri = await pickPhoto();
    if (!uri) return;
    setReading(true);
    await read(uri);
    setReading(false);
    discardPhoto(uri);
  });

  return (
    <ScrollScreen
      title={t('priceList.title')}
      footer={
        reading ? (
          <ReadingPhoto />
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
