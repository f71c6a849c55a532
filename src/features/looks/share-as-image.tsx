import { useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureImage, shareImages } from '@/device/share/capture';
import type { CapturedImage } from '@/device/share/share-types';
import { billPictures, type BillPicture } from '@/documents/views/picture-view';
import type { BillView } from '@/documents/views/types';
import { AppError } from '@/domain/base/errors';
import { t } from '@/i18n';
import { confirm } from '@/ui/overlays/dialog';
import { present } from '@/ui/overlays/present';
import { colors } from '@/ui/theme';
import { BillSheet } from './picture/bill-sheet';

/** In pixels: sharp when zoomed, and a bitmap that a cheap phone can hold. */
const LONGEST_SIDE = 2400;
/** A phone puts views on the screen a frame or two after React has made them. */
const SETTLE_MS = 100;
/** A logo or a QR that has not been drawn by then never will be. */
const GIVE_UP_MS = 20_000;

/** Draws the picture out of sight. Null if the owner left the screen first. */
async function draw(view: BillView, picture: BillPicture, fileName: string) {
  const drawn = await present<{ image: Promise<CapturedImage> }>((onDone) => {
    function capture(paper: View | null) {
      const image = paper ? captureImage(paper, fileName) : Promise.reject(new AppError('imageFailed'));
      // The view must stay until it has been captured.
      void Promise.allSettled([image]).then(() => onDone({ image }));
    }
    return <Stage view={view} picture={picture} onReady={capture} />;
  });
  return drawn && drawn.image;
}

export async function shareAsImage(view: BillView, title: string): Promise<void> {
  const pictures = billPictures(view);
  const images = [];
  for (const [index, picture] of pictures.entries()) {
    // The number comes first, since a long name is cut at its end.
    const image = await draw(view, picture, picture.place ? `${index + 1} ${view.fileName}` : view.fileName);
    if (!image) return;
    images.push(image);
  }
  await shareImages(images, title, (number) =>
    confirm({
      title: t('looks.nextPicture', { number, total: pictures.length }),
      body: t('looks.manyPictures'),
      yes: t('looks.sharePicture', { number }),
      no: t('looks.stop'),
    }),
  );
}

/** How many pictures of the owner's the sheet waits for. */
function countArt({ logo, signatory, payment }: BillView, { isLast }: BillPicture): number {
  const qr = payment?.qr && 'image' in payment.qr;
  return [logo, isLast && signatory?.signature, isLast && qr].filter(Boolean).length;
}

/** A view is captured at the screen's density. */
const scaleFor = (width: number, height: number) =>
  Math.min(2, LONGEST_SIDE / Math.max(width, height)) / PixelRatio.get();

interface StageProps {
  view: BillView;
  picture: BillPicture;
  /** With null if it could not be drawn. */
  onReady(paper: View | null): void;
}

function Stage({ view, picture, onReady }: StageProps) {
  const paper = useRef<View>(null);
  const [measured, setMeasured] = useState(false);
  const [loaded, setLoaded] = useState(0);
  const ready = measured && loaded >= countArt(view, picture);
  useEffect(() => {
    const timer = setTimeout(() => onReady(ready ? paper.current : null), ready ? SETTLE_MS : GIVE_UP_MS);
    return () => clearTimeout(timer);
  }, [ready, onReady]);
  return (
    <View aria-hidden style={styles.stage}>
      <View ref={paper} collapsable={false} style={styles.paper}>
        <BillSheet
          view={view}
          picture={picture}
          scaleFor={scaleFor}
          onMeasured={() => setMeasured(true)}
          onLoaded={() => setLoaded((count) => count + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    top: 0,
    left: -LONGEST_SIDE,
    width: LONGEST_SIDE,
    pointerEvents: 'none',
    height: 1,
    overflow: 'hidden',
  },
  paper: { position: 'absolute', backgroundColor: colors.white },
});
