import { preloadRecogniser, useReaderFiles } from '@/device/ocr/reader-files';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { layout, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

/** The row of Settings that says whether the browser can read photos without a network. A phone has none. */
export function ReaderRow() {
  const files = useReaderFiles();
  if (!files) return null;
  const figures = { size: Math.round(files.bytes / 1e6), percent: Math.round(files.share * 100) };
  return (
    <Stack style={[layout.gutter, { paddingVertical: space.m }]}>
      <Text variant="label">{t('camera.reader.title')}</Text>
      <Text variant="small">{t(`camera.reader.${files.state}`, figures)}</Text>
      {files.state === 'missing' && (
        <Button
          kind="tinted"
          label={t('camera.reader.fetch')}
          onPress={preloadRecogniser}
          style={{ marginTop: space.s }}
        />
      )}
    </Stack>
  );
}
