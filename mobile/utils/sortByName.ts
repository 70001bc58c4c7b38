const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Returns `items` sorted by name without case, with `RB 20` before `RB 117`. */
export function sortByName<T extends { name: string }>(items: T[]): T[] {
  return [...items].sort((left, right) => collator.compare(left.name, right.name));
}
