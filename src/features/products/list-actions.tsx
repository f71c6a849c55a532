import { router } from 'expo-router';
import { strToU8 } from 'fflate';
import { allProducts } from '@/data/products/products';
import { saveFile } from '@/device/files/files';
import { productsCsv } from '@/exchange/lists/export-products';
import { importFile } from '@/features/importing';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { Button, IconButton } from '@/ui/controls/button';
import { showMenu } from '@/ui/overlays/menu';
import { useAction } from '@/ui/use-action';

const photographList = () => router.navigate('/price-list');

export function ListActions() {
  const { id, name, keepsStock } = useBusiness();
  const database = useDatabase();
  const pick = useAction(() => importFile('products'));

  async function exportProducts() {
    const csv = productsCsv(await database.read((db) => allProducts(db, id)));
    const fileName = t('sheets.exportName', { business: name });
    const file = await saveFile(
      { fileName, title: fileName, extension: 'csv', mimeType: 'text/csv' },
      (write) => write(strToU8(csv)),
    );
    await file.handOver();
  }

  const more = useAction(() =>
    showMenu(t('tabs.products'), [
      keepsStock && {
        label: t('stock.purchases'),
        detail: t('stock.purchasesHint'),
        run: () => router.navigate('/purchases'),
      },
      keepsStock && {
        label: t('stock.shelf.title'),
        detail: t('stock.shelf.menuHint'),
        run: () => router.navigate('/shelf-count'),
      },
      { label: t('priceList.open'), run: photographList },
      { label: t('sheets.exportProducts'), detail: t('sheets.exportHint'), run: exportProducts },
    ]),
  );

  return (
    <>
      <Button kind="plain" label={t('sheets.importProducts')} onPress={pick} />
      <IconButton icon="more" label={t('common.more')} onPress={more} />
    </>
  );
}

/** The button for an empty product list. Otherwise this action is in the menu. */
export function PhotographListButton() {
  return <Button kind="tinted" icon="camera" label={t('priceList.open')} onPress={photographList} />;
}
