/** Millions of ways share a few thousand spellings, so each spelling is read once. */
export function memoise<Texts extends string[], Result>(
  read: (...texts: Texts) => Result,
): (...texts: Texts) => Result {
  const results = new Map<string, Result>();
  return (...texts) => {
    const key = texts.length === 1 ? texts[0] : texts.join('\n');
    if (!results.has(key)) results.set(key, read(...texts));
    return results.get(key) as Result;
  };
}
