import { z } from 'zod';
import { optionalField, refuse } from '@/domain/base/fields';
import { type AskedSeries, type LastNumbers, parseLastNumber } from './last-number';

export const lastNumberField = (index: number) => `last${index}`;

/** One field for each series, named by `lastNumberField`. At least one must be filled in. */
export function lastNumbersForm(asked: AskedSeries[]) {
  const field = (series: AskedSeries) =>
    optionalField<number | null>((text) => parseLastNumber(text, series), null);
  return z
    .object(Object.fromEntries(asked.map((series, index) => [lastNumberField(index), field(series)])))
    .transform((typed, context) => {
      const said: LastNumbers = asked.flatMap(({ businessId, name }, index) => {
        const last = typed[lastNumberField(index)];
        return typeof last === 'number' ? { businessId, name, last } : [];
      });
      if (said.length === 0) refuse(context, lastNumberField(0), 'required');
      return said;
    });
}
