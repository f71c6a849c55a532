import { t } from '@/i18n';
import { layout, Row, Stack } from '@/ui/layout';
import { SectionHeading } from '@/ui/list';
import { ScrollScreen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { BackupRows } from '@/widgets/backup-rows';
import { CompanyList } from '@/widgets/company-list';
import { LanguageChoice } from '@/widgets/language-choice';
import { LockSwitch } from './lock-switch';
import { ShopRows } from './shop-rows';

export function SettingsScreen() {
  return (
    <ScrollScreen tab title={t('tabs.settings')}>
      <ShopRows />

      <SectionHeading>{t('settings.companies')}</SectionHeading>
      <CompanyList withArchived />

      <BackupRows />
      <LockSwitch />

      <SectionHeading>{t('settings.language')}</SectionHeading>
      <Stack style={layout.padded}>
        <LanguageChoice />
      </Stack>

      <SectionHeading>{t('settings.about')}</SectionHeading>
      <Stack gap="s" style={layout.padded}>
        <Fixed label={t('settings.currency')} value="₹" />
        <Fixed label={t('settings.decimalPlaces')} value="2" />
        <Text variant="small">{t('settings.privacy')}</Text>
      </Stack>
    </ScrollScreen>
  );
}

function Fixed({ label, value }: { label: string; value: string }) {
  return (
    <Row>
      <Text style={layout.fill}>{label}</Text>
      <Text variant="label">{value}</Text>
    </Row>
  );
}
