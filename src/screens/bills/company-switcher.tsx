import { listCompanies } from '@/data/companies';
import { t } from '@/i18n';
import { useCompany } from '@/state/shop';
import { useRead } from '@/state/use-read';
import { Icon } from '@/ui/icon';
import { layout, Row } from '@/ui/layout';
import { present } from '@/ui/present';
import { Sheet } from '@/ui/sheet';
import { Badge } from '@/ui/status';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { CompanyList } from '@/widgets/company-list';

function showSwitcher() {
  return present((onDone) => (
    <Sheet flush title={t('settings.companies')} onClose={() => onDone(null)}>
      <CompanyList onSwitched={() => onDone(null)} />
    </Sheet>
  ));
}

export function CompanySwitcher() {
  const { id, name } = useCompany();
  const qrLost = useRead(['companies'], listCompanies).data?.some(
    (company) => company.id === id && company.qrLost,
  );
  return (
    <Touchable
      accessibilityHint={t('bills.switchCompany')}
      onPress={showSwitcher}
      style={{ maxWidth: '100%' }}
    >
      <Row gap="xs">
        <Text role="heading" variant="title" numberOfLines={1} style={layout.shrink}>
          {name}
        </Text>
        <Icon name="down" size={20} />
        {qrLost && <Badge tone="warning" label={t('company.qrLostBadge')} />}
      </Row>
    </Touchable>
  );
}
