import { setKeepsStock } from '@/data/business/businesses';
import { t } from '@/i18n';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { Switch } from '@/ui/forms/choice';
import { layout, Rule } from '@/ui/layout';
import { useAction } from '@/ui/use-action';

export function StockSwitch() {
  const { id, keepsStock } = useBusiness();
  const write = useWrite();
  const change = useAction((keeps: boolean) => write((tx) => setKeepsStock(tx, id, keeps)));
  return (
    <>
      <Switch
        label={t('stock.keep')}
        hint={t(keepsStock ? 'stock.keepHintOn' : 'stock.keepHint')}
        value={keepsStock}
        onChange={change}
        style={layout.padded}
      />
      <Rule />
    </>
  );
}
