// A database that cannot be used is never moved or overwritten. An empty marker file sets it aside, and the app goes on
// in a new file, the next generation.

export const databaseName = (generation: number) =>
  generation === 0 ? 'paperless-billing' : `paperless-billing-${generation}`;

export const asideMark = (generation: number) => `${databaseName(generation)}.aside`;

/** The first database that has not been set aside. */
export function currentGeneration(exists: (name: string) => boolean): number {
  let generation = 0;
  while (exists(asideMark(generation))) generation++;
  return generation;
}
