import { router } from 'expo-router';
import { strToU8 } from 'fflate';
import { allProducts } from '@/data/products';
import { saveFile } from '@/device/files';
import { productsCsv } from '@/exchange/sheets/export-products';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useCompany } from '@/state/shop';
import { Button, IconButton } from '@/ui/button';
import { showMenu } from '@/ui/menu';
import { useAction } from '@/ui/use-action';
import { importFile } from '@/widgets/import-file';

const photographList = () => router.navigate('/price-list');

export function ListActions() {
  const { id, name } = useCompany();
  const database = useDatabase();
  const pick = useAction(() => importFile('products'));

  async function exportProducts() {
    const csv = productsCsv(await database.read((db) => allProducts(db, id)));
    const fileName = t('sheets.exportName', { company: name });
    const file = await saveFile(
      { fileName, title: fileName, extension: 'csv', mimeType: 'text/csv' },
      (write) => write(strToU8(csv)),
    );
    await file.handOver();
  }

  const more = useAction(() =>
    showMenu(t('tabs.products'), [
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

/** In an empty list there is room to show it. */
export function PhotographList() {
  return <Button kind="tinted" icon="camera" label={t('priceList.open')} onPress={photographList} />;
}
