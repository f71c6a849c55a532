import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { ChipRow } from '@/ui/controls/chip-row';
import { TextField } from '@/ui/forms/field';
import { space } from '@/ui/theme';
import type { ProductForm } from './product-form';
import { useCategories } from './use-categories';

interface Props {
  businessId: string;
  form: ProductForm;
}

/** A category is typed once, and tapped after that. */
export function CategoryField({ businessId, form }: Props) {
  const { control } = form;
  const options = useCategories(businessId).map((name) => ({ value: name, label: name }));
  const typed = useWatch({ control, name: 'category' });
  const choose = (name: string) =>
    form.setValue('category', name === typed ? '' : name, { shouldDirty: true, shouldValidate: true });
  return (
    <>
      <TextField
        control={control}
        name="category"
        label={t('item.category')}
        placeholder={t('item.categoryExample')}
        optional
      />
      {options.length > 0 && (
        <View style={styles.known}>
          <ChipRow label={t('item.categories')} options={options} value={typed} onChange={choose} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ known: { marginHorizontal: -space.m } });
