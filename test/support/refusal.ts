import type { z } from 'zod';
import { AppError, attempt, errorFromProblem } from '@/domain/base/errors';

/** The code with which `work` is refused, or null if it is not. */
export function refusalOf(work: () => unknown) {
  const outcome = attempt(work);
  return outcome instanceof AppError ? outcome.code : null;
}

/** The code shown beside each field of a form. */
export function fieldErrors(form: z.ZodType, typed: unknown) {
  const issues = form.safeParse(typed).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({ path, message }) => [path.join('.'), errorFromProblem(message).code]),
  );
}
