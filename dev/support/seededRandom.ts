import seedrandom from 'seedrandom';

/** Gives numbers from 0 up to 1. */
export type Random = () => number;

export const seededRandom = (seed: string | number): Random => seedrandom.alea(String(seed));

export const between = (random: Random, low: number, high: number): number =>
  low + random() * (high - low);

export const pick = <Item>(random: Random, items: readonly Item[]): Item =>
  items[Math.floor(random() * items.length)];
