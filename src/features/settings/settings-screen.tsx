import { BackupRows } from '@/features/backup';
import { BusinessList } from '@/features/business';
import { PrinterRow } from '@/features/printing';
import { ReaderRow } from '@/features/scanning';
import { t } from '@/i18n';
import { SectionHeading } from '@/ui/controls/list';
import { layout, Row, Stack } from '@/ui/layout';
import { ScrollScreen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { BillingRows } from './billing-rows';
import { LanguageChoice } from './language-choice';
import { LockSwitch } from './lock-switch';

export function SettingsScreen() {
  return (
    <ScrollScreen tab title={t('tabs.settings')}>
      <BillingRows />
      <PrinterRow />
      <ReaderRow />

      <SectionHeading>{t('settings.businesses')}</SectionHeading>
      <BusinessList withArchived />

      <BackupRows />
      <LockSwitch />

      <SectionHeading>{t('settings.language')}</SectionHeading>
      <Stack style={layout.padded}>
        <LanguageChoice />
      </Stack>

      <SectionHeading>{t('settings.about')}</SectionHeading>
      <Stack gap="s" style={layout.padded}>
        <ReadOnlyRow label={t('settings.currency')} value="₹" />
        <ReadOnlyRow label={t('settings.decimalPlaces')} value="2" />
        <Text variant="small">{t('settings.privacy')}</Text>
      </Stack>
    </ScrollScreen>
  );
}

function ReadOnlyRow({ label, value }: { label: string; value: string }) {
  return (
    <Row>
      <Text style={layout.fill}>{label}</Text>
      <Text variant="label">{value}</Text>
    </Row>
  );
}
