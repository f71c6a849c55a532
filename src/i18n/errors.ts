import { AppError, errorFromProblem } from '@/domain/errors';
import { t } from '.';

/** The one place where an error becomes words. */
export function describeError(error: unknown): string {
  if (error instanceof AppError) return t(`errors.${error.code}`, error.params);
  return t('errors.unexpected', { detail: error instanceof Error ? error.message : String(error) });
}

export function describeProblem(problem: string): string {
  return describeError(errorFromProblem(problem));
}
