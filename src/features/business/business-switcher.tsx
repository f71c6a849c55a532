import { listBusinesses } from '@/data/business/businesses';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useRead } from '@/state/use-read';
import { Icon } from '@/ui/controls/icon';
import { Badge } from '@/ui/controls/status';
import { Touchable } from '@/ui/controls/touchable';
import { layout, Row } from '@/ui/layout';
import { present } from '@/ui/overlays/present';
import { Sheet } from '@/ui/overlays/sheet';
import { Text } from '@/ui/text';
import { BusinessList } from './business-list';

function showSwitcher() {
  return present((onDone) => (
    <Sheet flush title={t('settings.businesses')} onClose={() => onDone(null)}>
      <BusinessList onSwitched={() => onDone(null)} />
    </Sheet>
  ));
}

export function BusinessSwitcher() {
  const { id, name } = useBusiness();
  const qrLost = useRead(['businesses'], listBusinesses).data?.some(
    (business) => business.id === id && business.qrLost,
  );
  return (
    <Touchable
      accessibilityHint={t('bills.switchBusiness')}
      onPress={showSwitcher}
      style={{ maxWidth: '100%' }}
    >
      <Row gap="xs">
        <Text role="heading" variant="title" numberOfLines={1} style={layout.shrink}>
          {name}
        </Text>
        <Icon name="down" size={20} />
        {qrLost && <Badge tone="warning" label={t('business.qrLostBadge')} />}
      </Row>
    </Touchable>
  );
}
