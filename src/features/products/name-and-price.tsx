import { useState } from 'react';
import { Keyboard } from 'react-native';
import { formatForTyping, formatMoneyShort } from '@/domain/base/format';
import { LabelScanner, type Scan } from '@/features/scanning';
import { t } from '@/i18n';
import { Button, IconButton } from '@/ui/controls/button';
import { Banner } from '@/ui/controls/status';
import { TextField } from '@/ui/forms/field';
import { layout, Row } from '@/ui/layout';
import { present } from '@/ui/overlays/present';
import { useAction } from '@/ui/use-action';
import type { ProductForm } from './product-form';

const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };

/** The fields that a label can fill. Its price is only offered, since a misread digit would reach every bill. */
export function NameAndPrice({ form, autoFocus }: { form: ProductForm; autoFocus: boolean }) {
  const { control } = form;
  const [offered, setOffered] = useState<number[]>([]);

  const scan = useAction(async () => {
    Keyboard.dismiss();
    const scanned = await present<Scan>((onDone) => <LabelScanner onDone={onDone} />);
    if (!scanned) return;
    if (scanned.name) form.setValue('name', scanned.name, AS_IF_TYPED);
    setOffered(scanned.prices);
  });

  function takePrice(paise: number) {
    form.setValue('ratePaise', formatForTyping(paise), AS_IF_TYPED);
    form.setValue('fixedInclusive', true, AS_IF_TYPED);
    setOffered([]);
  }

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('item.name')}
        autoFocus={autoFocus}
        onSubmitEditing={() => form.setFocus('ratePaise')}
        right={<IconButton icon="camera" color="primary" label={t('camera.scanLabel')} onPress={scan} />}
      />
      <Row gap="m" style={layout.top}>
        <TextField
          control={control}
          name="ratePaise"
          label={t('item.price')}
          placeholder="₹"
          keypad="number"
          style={layout.fill}
        />
        <TextField control={control} name="unit" label={t('item.unit')} keypad="plain" style={layout.fill} />
      </Row>
      {offered.length > 0 && (
        <Banner tone="good" text={t(offered.length > 1 ? 'camera.pricesFound' : 'camera.priceFound')}>
          <Row wrap>
            {offered.map((paise) => (
              <Button
                key={paise}
                kind="outlined"
                label={t('camera.usePrice', { price: formatMoneyShort(paise) })}
                onPress={() => takePrice(paise)}
                style={layout.grow}
              />
            ))}
          </Row>
        </Banner>
      )}
    </>
  );
}
