import { AppError, errorFromProblem } from '@/domain/base/errors';
import { t } from '.';

/** The one place where an error becomes words. */
export function describeError(error: unknown): string {
  if (error instanceof AppError) return t(`errors.${error.code}`, error.params);
  return t('errors.unexpected', { detail: error instanceof Error ? error.message : String(error) });
}

export function describeProblem(problem: string): string {
  return describeError(errorFromProblem(problem));
}

/** What is wrong with a row of a file, after the cell at fault if there is one. */
export function describeRowProblem({ text, error }: { text: string; error: AppError }): string {
  return text ? t('sheets.problem', { text, cause: describeError(error) }) : describeError(error);
}
