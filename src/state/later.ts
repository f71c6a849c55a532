import { AppError } from '@/domain/base/errors';
import { LANGUAGE_OPTIONS } from '@/i18n';
import { fetchCatalogue } from '@/i18n/catalogues';

export type Later = typeof import('@/features/later/parts');

let loaded: Later | undefined;

/** Undefined until `loadLater` has finished once. */
export const laterIfLoaded = () => loaded;

/** The rest of the app, with every language that a bill may be in. A phone has it at once. */
export async function loadLater(): Promise<Later> {
  const languages = LANGUAGE_OPTIONS.map(({ value }) => fetchCatalogue(value));
  const [parts] = await Promise.all([loaded ?? import('@/features/later/parts'), ...languages]).catch(
    (cause: unknown) => {
      throw new AppError('notDownloaded', { cause });
    },
  );
  return (loaded = parts);
}
