import { zodResolver } from '@hookform/resolvers/zod';
import { createContext, use, useEffect, useEffectEvent, type ReactNode } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { AppError } from '@/domain/base/errors';
import { looksMistyped } from '@/domain/gst/gstin';
import { t } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { layout, Row } from '@/ui/layout';
import { ask, confirm } from '@/ui/overlays/dialog';
import { Sheet, type SheetProps } from '@/ui/overlays/sheet';
import { useAction } from '@/ui/use-action';
import { unsavedSheets } from './unsaved-sheets';

export type Form<Typed extends FieldValues, Value> = UseFormReturn<Typed, unknown, Value>;

/** A form below this starts with what was `typed` before, and hands over each change to be kept. */
export const KeptTyping = createContext<{ typed: FieldValues | null; keep(typed: FieldValues): void } | null>(
  null,
);

/** A form that holds what is `Typed` and submits the `Value` that the schema makes of it. */
export function useSchemaForm<Typed extends FieldValues, Value>(
  schema: ZodType<Value, Typed>,
  initial: NoInfer<Typed>,
): Form<Typed, Value> {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: initial as DefaultValues<Typed> });
  const kept = use(KeptTyping);
  const { reset, getValues, subscribe } = form;
  useEffect(() => {
    if (!kept) return;
    if (kept.typed) reset({ ...getValues(), ...kept.typed }, { keepDefaultValues: true });
    return subscribe({ formState: { values: true }, callback: ({ values }) => kept.keep(values) });
  }, [kept, reset, getValues, subscribe]);
  return form;
}

/** Submits a form. If `submit` throws an `AppError` that names a field, the error is shown beside that field. */
export function useSubmit<Typed extends FieldValues, Value, How = unknown>(
  form: Form<Typed, Value>,
  submit: (value: Value, how?: How) => unknown,
): (how?: How) => Promise<void> {
  return useAction(async (how?: How) => {
    try {
      await form.handleSubmit(async (value) => void (await submit(value, how)))();
    } catch (error) {
      if (!(error instanceof AppError && error.field && error.field in form.getValues())) throw error;
      form.setError(error.field as FieldPath<Typed>, { message: error.message }, { shouldFocus: true });
    }
  });
}

export function confirmDiscard(): Promise<boolean> {
  const [title, body] = [t('common.discardTitle'), t('common.discardBody')];
  return confirm({ title, body, yes: t('common.discard'), no: t('common.keepEditing'), danger: true });
}

/**
 * Asks about a GSTIN that looks mistyped, unless it is the same as `before`. False if the owner wants to correct
 * it.
 */
export async function confirmGstin(gstin: string, before: string): Promise<boolean> {
  if (!gstin || gstin === before || !looksMistyped(gstin)) return true;
  const answer = await ask({
    title: t('common.gstinMistyped'),
    body: t('common.gstinMistypedBody', { gstin }),
    choices: [
      { answer: 'correct', label: t('common.correctIt') },
      { answer: 'keep', label: t('common.keepGstin') },
    ],
  });
  return answer === 'keep';
}

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
  /** Whether closing would lose something typed. */
  dirty: boolean;
  onSubmit(): void;
  submitLabel?: string;
  /** Beside the main button. */
  secondary?: ReactNode;
}

export function FormSheet({
  dirty,
  onClose,
  onSubmit,
  submitLabel = t('common.done'),
  secondary,
  ...sheet
}: FormSheetProps) {
  const close = useAction(async () => {
    if (!dirty || (await confirmDiscard())) onClose();
  });
  const closeNow = useEffectEvent(close);
  useEffect(() => {
    if (!dirty) return;
    const entry = () => void closeNow();
    unsavedSheets.set([...unsavedSheets.get(), entry]);
    return () => unsavedSheets.set(unsavedSheets.get().filter((other) => other !== entry));
  }, [dirty]);
  return (
    <Sheet
      {...sheet}
      onClose={close}
      footer={
        <Row wrap style={layout.stretch}>
          {secondary}
          <Button label={submitLabel} onPress={onSubmit} style={layout.grow} />
        </Row>
      }
    />
  );
}
