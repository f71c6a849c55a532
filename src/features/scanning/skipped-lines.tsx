import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { layout, Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';

/** What was on the photo and is in no row. A tap makes a row of a line. */
export function SkippedLines({ lines, onTake }: { lines: string[]; onTake(line: string): void }) {
  if (lines.length === 0) return null;
  return (
    <Stack gap="s">
      <Text role="heading" aria-level={2} variant="label">
        {t('priceList.skipped', { count: lines.length })}
      </Text>
      <Text variant="small">{t('priceList.skippedHint')}</Text>
      <Row wrap>
        {lines.map((line) => (
          <Button
            key={line}
            kind="outlined"
            label={line}
            onPress={() => onTake(line)}
            style={layout.shrink}
          />
        ))}
      </Row>
    </Stack>
  );
}
