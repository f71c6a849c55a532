import { useMemo, useState } from 'react';
import { useController, useFieldArray, useForm } from 'react-hook-form';
import { AppError } from '@/domain/base/errors';
import { MAX_LINES } from '@/domain/base/limits';
import type { Draft, DraftLine } from '@/domain/sales/bill';
import { isItem } from '@/domain/sales/charges';
import type { OpenSheet } from '@/domain/sales/draft';
import { newDraftSheets, type DraftSheets } from './draft-sheets';

export type DraftDetails = Omit<Draft, 'lines'>;

/** Its functions never change and always see the latest taps, so rows need not redraw to stay right. */
export interface DraftActions {
  current(): Draft;
  change(details: Partial<DraftDetails>): void;
  addLine(line: DraftLine, index?: number): void;
  changeLine(index: number, changes: Partial<DraftLine>): void;
  removeLine(index: number): void;
  replace(draft: Draft): void;
  sheets: DraftSheets;
}

const split = ({ lines, ...details }: Draft) => ({ details, lines });

export const useDraftForm = (initial: Draft) => useForm({ defaultValues: split(initial) });

export type DraftForm = ReturnType<typeof useDraftForm>;

/** The bill being typed. It holds only parsed values: typed text is checked in the sheets. */
export function useDraft(
  form: DraftForm,
  interrupted: OpenSheet | null,
): [Draft, DraftActions, DraftDetails] {
  const { control, getValues, setValue, reset } = form;
  const [sheets] = useState(() => newDraftSheets(interrupted));
  const details = useController({ control, name: 'details' }).field.value;
  const { fields, insert, update, remove } = useFieldArray({ control, name: 'lines' });

  const actions = useMemo(
    (): DraftActions => ({
      current: () => ({ ...getValues('details'), lines: [...getValues('lines')] }),
      change: (changes) => setValue('details', { ...getValues('details'), ...changes }),
      addLine(line, index) {
        const lines = getValues('lines');
        const count = lines.length;
        // Charges stay below the items.
        const end = line.isCharge ? count : lines.filter(isItem).length;
        if (count >= MAX_LINES) throw new AppError('tooManyLines');
        insert(Math.min(index ?? end, end), line, { shouldFocus: false });
      },
      changeLine: (index, changes) => update(index, { ...getValues(`lines.${index}`), ...changes }),
      removeLine: remove,
      replace: (draft) => reset(split(draft)),
      sheets,
    }),
    [getValues, setValue, reset, insert, update, remove, sheets],
  );

  return [useMemo(() => ({ ...details, lines: fields }), [details, fields]), actions, details];
}
