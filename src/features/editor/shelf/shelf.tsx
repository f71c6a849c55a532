import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ScannerKeys } from '@/features/scanning';
import { t } from '@/i18n';
import { Button, IconButton } from '@/ui/controls/button';
import { ChipRow } from '@/ui/controls/chip-row';
import { SearchButton } from '@/ui/forms/search-box';
import { Row } from '@/ui/layout';
import { TextGrowth } from '@/ui/text';
import { growth, space } from '@/ui/theme';
import type { LineListProps } from '../lines/line-list';
import { Tiles } from './tiles';

interface Props extends Pick<LineListProps, 'actions'> {
  width: number;
  categories: string[];
  buying: boolean;
  setSearching(searching: boolean): void;
}

/** The ways to add a line: search, scan, type it, or tap a tile. */
export const Shelf = memo(function Shelf({ width, categories, buying, actions, setSearching }: Props) {
  const [chosen, choose] = useState('');
  const category = categories.includes(chosen) ? chosen : '';
  const options = ['', ...categories].map((name) => ({
    value: name,
    label: name || t('item.allCategories'),
  }));
  return (
    <>
      <ScannerKeys onScan={actions.addScanned} />
      <TextGrowth value={growth.bar}>
        <Row gap="xs" style={styles.bar}>
          <SearchButton label={t('editor.addItem')} onPress={() => setSearching(true)} />
          <IconButton icon="barcode" color="primary" label={t('barcode.scan')} onPress={actions.scan} />
          <Button kind="outlined" label={t('editor.newItem')} onPress={() => actions.addNew()} />
        </Row>
      </TextGrowth>
      {categories.length > 0 && (
        <ChipRow label={t('item.categories')} options={options} value={category} onChange={choose} />
      )}
      <Tiles buying={buying} width={width} category={category} onAdd={actions.addProduct} />
    </>
  );
});

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.m, paddingTop: space.s, paddingBottom: space.xs },
});
