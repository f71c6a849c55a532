import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { allProducts } from '@/data/products/products';
import { saveFile } from '@/device/files/files';
import { productsWorkbook } from '@/exchange/lists/export-products';
import { XLSX_FILE } from '@/exchange/sheets/write-workbook';
import { importFile } from '@/features/importing';
import { useLargeText } from '@/features/shared/use-large-text';
import { t } from '@/i18n';
import { useDatabase } from '@/state/database';
import { useBusiness } from '@/state/setup';
import { Button, IconButton } from '@/ui/controls/button';
import { showMenu } from '@/ui/overlays/menu';
import { useAction } from '@/ui/use-action';

const photographList = () => router.navigate('/price-list');

export function ListActions() {
  const business = useBusiness();
  const { id, name, keepsStock } = business;
  const database = useDatabase();
  const isLarge = useLargeText();
  const pick = useAction(() => importFile('products'));

  async function exportProducts() {
    const bytes = await productsWorkbook(await database.read((db) => allProducts(db, id)), business);
    const fileName = t('sheets.exportName', { business: name });
    const file = await saveFile({ fileName, title: fileName, ...XLSX_FILE }, (write) => write(bytes));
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
      <Button
        kind="plain"
        label={t('sheets.importProducts')}
        onPress={pick}
        style={isLarge && styles.narrow}
      />
      <IconButton icon="more" label={t('common.more')} onPress={more} />
    </>
  );
}

/** The button for an empty product list. Otherwise this action is in the menu. */
export function PhotographListButton() {
  return <Button kind="tinted" icon="camera" label={t('priceList.open')} onPress={photographList} />;
}

// The button takes two lines, so that the screen's title is not broken.
const styles = StyleSheet.create({ narrow: { maxWidth: '40%' } });
