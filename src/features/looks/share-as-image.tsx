import { useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureImage, shareImages } from '@/device/share/capture';
import { billPictures, type BillPicture } from '@/documents/views/picture-view';
import type { BillView } from '@/documents/views/types';
import { t } from '@/i18n';
import { confirm } from '@/ui/overlays/dialog';
import { present } from '@/ui/overlays/present';
import { colors } from '@/ui/theme';
import { BillSheet } from './picture/bill-sheet';

/** In pixels: sharp when zoomed, and a bitmap that a cheap phone can hold. */
const LONGEST_SIDE = 2400;
/** A phone puts views on the screen a frame or two after React has made them. */
const SETTLE_MS = 100;

/** Draws the bill out of sight, a picture at a time, and hands the pictures over. */
export async function shareAsImage(view: BillView, title: string): Promise<void> {
  const pictures = billPictures(view);
  const images = [];
  for (const [index, picture] of pictures.entries()) {
    const name = picture.place ? `${index + 1} ${view.fileName}` : view.fileName;
    const drawn = await present<{ image: ReturnType<typeof captureImage> }>((onDone) => (
      <Stage
        view={view}
        picture={picture}
        onReady={(paper) => {
          const image = captureImage(paper, name);
          // The view must stay until it has been captured.
          void Promise.allSettled([image]).then(() => onDone({ image }));
        }}
      />
    ));
    if (!drawn) return;
    images.push(await drawn.image);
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

function Stage({
  view,
  picture,
  onReady,
}: {
  view: BillView;
  picture: BillPicture;
  onReady(paper: View): void;
}) {
  const paper = useRef<View>(null);
  const [measured, setMeasured] = useState(false);
  const [loaded, setLoaded] = useState(0);
  const ready = measured && loaded >= countArt(view, picture);
  useEffect(() => {
    if (!ready) return;
    const timer = setTimeout(() => paper.current && onReady(paper.current), SETTLE_MS);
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
