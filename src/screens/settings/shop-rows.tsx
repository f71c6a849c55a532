import { router } from 'expo-router';
import { changeSettings } from '@/data/settings';
import { t } from '@/i18n';
import { useShop } from '@/state/shop';
import { useWrite } from '@/state/use-write';
import { Switch } from '@/ui/choice';
import { Icon } from '@/ui/icon';
import { layout, Rule } from '@/ui/layout';
import { ActionRow } from '@/ui/list';
import { useAction } from '@/ui/use-action';

export function ShopRows() {
  const { settings } = useShop();
  const write = useWrite();
  const setCounterMode = useAction((counterMode: boolean) =>
    write((tx) => changeSettings(tx, { counterMode, counterModeOffered: true })),
  );
  const onward = <Icon name="right" color="secondary" />;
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
      <ActionRow title={t('reports.title')} right={onward} onPress={() => router.navigate('/reports')} />
      <ActionRow title={t('customers.title')} right={onward} onPress={() => router.navigate('/customers')} />
    </>
  );
}
