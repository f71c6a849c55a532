import { router } from 'expo-router';
import { changeSettings } from '@/data/business/settings';
import { LookRow } from '@/features/looks';
import { t } from '@/i18n';
import { useSetup } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { Icon } from '@/ui/controls/icon';
import { ActionRow } from '@/ui/controls/list';
import { Switch } from '@/ui/forms/choice';
import { layout, Rule } from '@/ui/layout';
import { useAction } from '@/ui/use-action';
import { StockSwitch } from './stock-switch';
import { TablesRow } from './tables-row';

export function BillingRows() {
  const { settings } = useSetup();
  const write = useWrite();
  const setCounterMode = useAction((counterMode: boolean) =>
    write((tx) => changeSettings(tx, { counterMode, counterModeOffered: true })),
  );
  const chevron = <Icon name="right" color="secondary" />;
  return (
    <>
      <Switch
        label={t('counter.mode')}
        hint={t('counter.hint')}
        value={settings.counterMode}
        onChange={setCounterMode}
        style={layout.padded}
      />
      <Rule />
      <StockSwitch />
      <ActionRow
        title={t('reports.title')}
        detail={t('settings.reportsHint')}
        right={chevron}
        onPress={() => router.navigate('/reports')}
      />
      <ActionRow
        title={t('customers.title')}
        detail={t('settings.customersHint')}
        right={chevron}
        onPress={() => router.navigate('/customers')}
      />
      <LookRow />
      <TablesRow />
    </>
  );
}
