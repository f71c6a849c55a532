import { Image } from 'expo-image';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { Row } from '@/ui/layout';

interface Props {
  source: string;
  label: string;
  height: number;
  removeLabel?: string;
  onRemove(): void;
}

const WIDTH = 160;

export function PictureRow({ source, label, height, removeLabel = t('common.remove'), onRemove }: Props) {
  return (
    <Row gap="s" wrap>
      <Image
        source={source}
        alt={label}
        accessibilityLabel={label}
        contentFit="contain"
        cachePolicy="none"
        style={{ width: WIDTH, height }}
      />
      <Button kind="danger" label={removeLabel} onPress={onRemove} />
    </Row>
  );
}
