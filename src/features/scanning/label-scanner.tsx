import { useEffect, useState } from 'react';
import { readText } from '@/device/ocr/ocr';
import { preloadRecogniser } from '@/device/ocr/reader-files';
import type { OnProgress } from '@/device/ocr/reader-types';
import { AppError } from '@/domain/base/errors';
import { readLabel, type Label } from '@/domain/scanning/label';
import { t } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { Button } from '@/ui/controls/button';
import { layout, Row } from '@/ui/layout';
import type { Answers } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { CameraSheet } from './camera-sheet';

export interface Scan {
  /** Null when the owner would rather type it. */
  name: string | null;
  prices: number[];
}

/** The camera, and then the label's lines to choose the name from. */
export function LabelScanner({ onDone }: Answers<Scan>) {
  const [label, setLabel] = useState<Label>();
  const [problem, setProblem] = useState<string>();
  const close = () => onDone(null);
  useEffect(preloadRecogniser, []);

  async function read(uri: string, onProgress: OnProgress) {
    setProblem(undefined);
    try {
      const found = readLabel(await readText(uri, onProgress));
      if (found.names.length > 0) setLabel(found);
      else setProblem(t('camera.noText'));
    } catch (error) {
      console.warn(error);
      setProblem(error instanceof AppError ? describeError(error) : t('camera.noText'));
    }
  }

  if (!label) {
    return (
      <CameraSheet
        title={t('camera.scanLabel')}
        hint={t('camera.labelHint')}
        problem={problem}
        onPhoto={read}
        onClose={close}
      />
    );
  }

  const choose = (name: string | null) => onDone({ name, prices: label.prices });
  return (
    <Sheet
      title={t('camera.scanLabel')}
      onClose={close}
      footer={
        <Row wrap>
          <Button
            kind="tinted"
            icon="camera"
            label={t('camera.retake')}
            onPress={() => setLabel(undefined)}
            style={layout.grow}
          />
          <Button
            kind="tinted"
            label={t('camera.typeName')}
            onPress={() => choose(null)}
            style={layout.grow}
          />
        </Row>
      }
    >
      <Text color="secondary">{t('camera.tapName')}</Text>
      <Row wrap>
        {label.names.map((name) => (
          <Button
            key={name}
            kind="outlined"
            label={name}
            onPress={() => choose(name)}
            style={layout.shrink}
          />
        ))}
      </Row>
    </Sheet>
  );
}
