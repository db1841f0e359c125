import { getLetterBit, SlipTable } from './slips';

/** A word in the index, and how many places have it in a name or in their context. */
export interface KnownWord {
  word: string;
  inNames: number;
  inContexts: number;
}

export type NearWord = KnownWord & { slips: number };

/** Added to the slips of a word that was also left half typed. */
const UNFINISHED = 8;

export const usesOf = ({ inNames, inContexts }: KnownWord): number => inNames + inContexts;

function sharedLength(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a.charCodeAt(length) === b.charCodeAt(length)) length++;
  return length;
}

/** Every word of one map, as a trie whose nodes lie in flat arrays in the order of a walk. */
export class Vocabulary {
  private readonly letters: Uint16Array;
  private readonly depths: Uint8Array;
  /** The node after each node's last descendant. */
  private readonly ends: Uint32Array;
  /** The first word that starts with each node's letters. */
  private readonly firstWords: Uint32Array;
  private longest = 0;

  /** `words` are sorted, and `uses` holds the two counts of each in turn. */
  constructor(
    private readonly words: readonly string[],
    private readonly uses: ArrayLike<number> = [],
  ) {
    const shared = Uint8Array.from(words, (word, i) => sharedLength(word, words[i - 1] ?? ''));
    const size = words.reduce((total, word, i) => total + word.length - shared[i], 1);
    this.letters = new Uint16Array(size);
    this.depths = new Uint8Array(size);
    this.ends = new Uint32Array(size).fill(size);
    this.firstWords = new Uint32Array(size + 1).fill(words.length, 1);
    const path = [0];
    let node = 1;
    words.forEach((word, i) => {
      while (path.length > shared[i] + 1) this.ends[path.pop() ?? 0] = node;
      for (let at = shared[i]; at < word.length; at++, node++) {
        this.letters[node] = word.charCodeAt(at);
        this.depths[node] = at + 1;
        this.firstWords[node] = i;
        path.push(node);
      }
      this.longest = Math.max(this.longest, word.length);
    });
  }

  find(word: string): KnownWord | undefined {
    const node = this.nodeOf(word);
    return node && this.endsWord(node) ? this.wordAt(this.firstWords[node]) : undefined;
  }

  /** The most used words that start with these letters. */
  completions(stem: string, count: number): KnownWord[] {
    const node = this.nodeOf(stem);
    return node ? this.mostUsedUnder(node, count) : [];
  }

  /** How many times names use a word that starts with these letters. */
  usesOfStem(stem: string): number {
    const node = this.nodeOf(stem);
    const end = node ? this.firstWords[this.ends[node]] : 0;
    let total = 0;
    for (let i = this.firstWords[node]; i < end; i++) total += this.uses[2 * i];
    return total;
  }

  /** Words within `budget` of slips, and the most used word under each stem within `stemBudget`. */
  near(typed: string, budget: number, stemBudget = 0): NearWord[] {
    const { letters, depths, ends } = this;
    const table = new SlipTable(typed, this.longest);
    const found: NearWord[] = [];
    const nextLetterMasks = new Int32Array(this.longest + 1);
    nextLetterMasks[0] = table.getNextLetterMask(0, 0, budget);
    for (let node = 1; node < letters.length;) {
      const depth = depths[node];
      const isViable = nextLetterMasks[depth - 1] & getLetterBit(letters[node]);
      const minCost = isViable ? table.extend(depth, letters[node]) : budget + 1;
      if (minCost > budget) {
        node = ends[node];
        continue;
      }
      nextLetterMasks[depth] = table.getNextLetterMask(depth, minCost, budget);
      const slips = table.costAt(depth);
      if (slips <= budget && this.endsWord(node)) {
        found.push({ ...this.wordAt(this.firstWords[node]), slips });
      } else if (slips > 0 && slips <= stemBudget) {
        found.push({ ...this.mostUsedUnder(node, 1)[0], slips: slips + UNFINISHED });
      }
      node++;
    }
    return found;
  }

  private endsWord(node: number): boolean {
    return this.firstWords[node + 1] !== this.firstWords[node];
  }

  private wordAt(i: number): KnownWord {
    return {
      word: this.words[i],
      inNames: this.uses[2 * i] ?? 0,
      inContexts: this.uses[2 * i + 1] ?? 0,
    };
  }

  /** Zero, which is the root, if no word starts so. */
  private nodeOf(stem: string): number {
    let node = 0;
    for (let at = 0; at < stem.length; at++) {
      const end = this.ends[node++];
      while (node < end && this.letters[node] !== stem.charCodeAt(at)) node = this.ends[node];
      if (node >= end) return 0;
    }
    return node;
  }

  private mostUsedUnder(node: number, count: number): KnownWord[] {
    const best: KnownWord[] = [];
    let fewest = -1;
    for (let i = this.firstWords[node], end = this.firstWords[this.ends[node]]; i < end; i++) {
      if (this.uses[2 * i] + this.uses[2 * i + 1] <= fewest) continue;
      best.push(this.wordAt(i));
      best.sort((a, b) => usesOf(b) - usesOf(a)).splice(count);
      if (best.length === count) fewest = usesOf(best[count - 1]);
    }
    return best;
  }
}
