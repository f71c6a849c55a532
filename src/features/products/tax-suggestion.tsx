import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { formatPercent, joinWithDots } from '@/domain/base/format';
import { chargesGst } from '@/domain/business/business';
import { suggestTax } from '@/domain/search/everyday-goods';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/dates';
import { useBusiness } from '@/state/setup';
import { Button } from '@/ui/controls/button';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';
import type { ProductForm } from './product-form';

const CHANGED = { shouldDirty: true, shouldValidate: true };

/** Offers the usual code and rate for the product's name, until it has a code. Only a tap applies them. */
export function TaxSuggestion({ form }: { form: ProductForm }) {
  const business = useBusiness();
  const [name, hsn] = useWatch({ control: form.control, name: ['name', 'hsn'] });
  const suggestion = business.gstin && name && !hsn ? suggestTax(name) : null;
  if (!suggestion) return null;

  // A business under the composition scheme has a GSTIN, and charges no GST.
  const rates = chargesGst(business) ? suggestion.rates : [];
  const code = t(suggestion.hsn.startsWith('99') ? 'taxHint.sac' : 'taxHint.hsn', { code: suggestion.hsn });
  const conditions = rates.map(({ condition, gstBp }) =>
    t(`taxHint.when.${condition}`, { rate: formatPercent(gstBp) }),
  );

  function apply(gstBp?: number) {
    form.setValue('hsn', suggestion!.hsn, CHANGED);
    if (gstBp !== undefined) form.setValue('gstBp', gstBp, CHANGED);
  }

  return (
    <Stack gap="s" style={styles.card}>
      <Text variant="label">
        {t('taxHint.usual', { name: suggestion.name, tax: joinWithDots(code, conditions.join(', ')) })}
      </Text>
      <Row wrap>
        {rates.map(({ gstBp }) => (
          <Button
            key={gstBp}
            kind="outlined"
            label={t('taxHint.use', { rate: formatPercent(gstBp) })}
            onPress={() => apply(gstBp)}
          />
        ))}
        {rates.length === 0 && (
          <Button kind="outlined" label={t('taxHint.useCode')} onPress={() => apply()} />
        )}
      </Row>
      <Text variant="small">{t('taxHint.asOf', { date: formatDay(suggestion.asOf) })}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m, borderRadius: radius.control, backgroundColor: colors.ground },
});
