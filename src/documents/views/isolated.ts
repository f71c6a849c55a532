import { isolate } from '@/domain/base/text';

/** No script puts more than four marks on a letter. A pasted pile of them would climb into the rows above. */
const PILED_MARKS = /((?:\p{M}\p{Cf}*){4})[\p{M}\p{Cf}]+/gu;

/**
 * A copy in which every text is safe to print beside figures. It goes over a whole record, so that no field can be
 * forgotten, and before any text is joined to another, which could no longer be isolated alone.
 */
export function isolated<Value>(value: Value): Value {
  if (typeof value === 'string') return isolate(value.replace(PILED_MARKS, '$1')) as Value;
  if (Array.isArray(value)) return value.map(isolated) as Value;
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(Object.entries(value).map(([key, each]) => [key, isolated(each)])) as Value;
}
