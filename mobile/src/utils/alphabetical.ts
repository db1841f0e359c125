/** A copy in alphabetical order of `textOf`. */
export const alphabetical = <Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): Item[] => [...items].sort((a, b) => textOf(a).localeCompare(textOf(b), 'en-GB'));
