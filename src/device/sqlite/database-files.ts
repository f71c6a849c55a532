// A database that cannot be used is never moved or written over. An empty file marks it as set aside, and
// the shop goes on in the next one.

export const databaseName = (generation: number) =>
  generation === 0 ? 'paperless-billing' : `paperless-billing-${generation}`;

export const asideMark = (generation: number) => `${databaseName(generation)}.aside`;

/** The first database that has not been set aside. */
export function currentGeneration(exists: (name: string) => boolean): number {
  let generation = 0;
  while (exists(asideMark(generation))) generation++;
  return generation;
}
