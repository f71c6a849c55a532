import { changeRepeat, undoSkip } from '@/data/regulars/repeats';
import { formatForTyping, formatQuantity, joinWithDots } from '@/domain/base/format';
import { figuresForm } from '@/domain/regulars/figures-form';
import { withFigures, type Figures } from '@/domain/regulars/repeat';
import { priceDraft } from '@/domain/sales/draft';
import { t } from '@/i18n';
import { formatMonth } from '@/i18n/dates';
import { useBusiness } from '@/state/setup';
import { useWrite } from '@/state/use-write';
import { Button } from '@/ui/controls/button';
import { SwitchField } from '@/ui/forms/choice-field';
import { TextField } from '@/ui/forms/field';
import { FormSheet, useSchemaForm, useSubmit } from '@/ui/forms/form';
import { layout, Row, Stack } from '@/ui/layout';
import type { Answers } from '@/ui/overlays/present';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import type { Offer } from './offer';

interface Props extends Answers<{ figures?: Figures[] }> {
  offer: Offer;
  /** Only a bill that is ready can be changed for its month alone. */
  ready: boolean;
  /** Asks, and stops the repeat. False if the owner backs out. */
  onStop(): Promise<boolean>;
}

/** Gives the figures that are for this month alone. A change for every month is stored here. */
export function ChangeSheet({
  offer: { repeatId, name, month, draft, skipped },
  ready,
  onStop,
  onDone,
}: Props) {
  const [business, write] = [useBusiness(), useWrite()];
  const form = useSchemaForm(figuresForm, {
    lines: draft.lines.map(({ qtyMilli, ratePaise }) => ({
      qtyMilli: formatQuantity(qtyMilli),
      ratePaise: formatForTyping(ratePaise),
    })),
    fromNowOn: !ready,
  });
  const submit = useSubmit(form, async ({ lines, fromNowOn }) => {
    // It throws if the figures make no bill, as when a discount is more than the new total.
    priceDraft(withFigures(draft, lines), business, 0);
    if (!fromNowOn) return onDone({ figures: lines });
    await write((tx) => changeRepeat(tx, repeatId, month, lines));
    onDone({});
  });
  const stop = useAction(async () => {
    if (await onStop()) onDone({});
  });
  const billAfterAll = useAction(async (which: string) => {
    await write((tx) => undoSkip(tx, repeatId, which));
    onDone(null);
  });

  return (
    <FormSheet
      title={joinWithDots(name, formatMonth(month))}
      dirty={form.formState.isDirty}
      onClose={() => onDone(null)}
      onSubmit={submit}
    >
      {draft.lines.map((line, at) => (
        <Stack key={at} role="group" aria-label={line.name} gap="xs">
          <Text variant="strong">{line.name}</Text>
          <Row style={layout.top}>
            {(['qtyMilli', 'ratePaise'] as const).map((field) => (
              <TextField
                key={field}
                control={form.control}
                name={`lines.${at}.${field}`}
                label={t(field === 'qtyMilli' ? 'monthly.quantity' : 'monthly.price')}
                keypad="number"
                style={layout.fill}
              />
            ))}
          </Row>
        </Stack>
      ))}
      {ready && (
        <SwitchField
          control={form.control}
          name="fromNowOn"
          label={t('monthly.fromNowOn', { month: formatMonth(month) })}
        />
      )}
      <Text variant="small">{t('monthly.otherLines')}</Text>
      {skipped && (
        <Button
          kind="tinted"
          label={t('monthly.undoSkip', { month: formatMonth(skipped) })}
          onPress={() => billAfterAll(skipped)}
        />
      )}
      <Button kind="danger" label={t('monthly.stop')} onPress={stop} />
    </FormSheet>
  );
}
