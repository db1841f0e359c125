/** What each kind of slip costs, in tenths of a match's cost. The commonest are the cheapest. */
const SLIP = {
  doubling: 11,
  swap: 15,
  alike: 16,
  droppedVowel: 15,
  dropped: 17,
  neighbour: 18,
  addedVowel: 18,
  added: 22,
  other: 24,
};

export const ONE_SLIP = SLIP.other;

/** Only doubling costs less. */
const MIN_EDIT_COST = Math.min(SLIP.swap, SLIP.droppedVowel);
const ALL_LETTERS = ~0;

/** Letters may share a bit, which only makes a mask admit more of them. */
export const getLetterBit = (charCode: number): number => 1 << (charCode & 31);

const VOWELS = 'aeiouy';
const SOUND_ALIKE = [VOWELS, 'ck', 'cs', 'sz', 'fv', 'mn', 'gj', 'uw'];
const KEYBOARD = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const ASCII = 128;

function areNeighbours(a: string, b: string): boolean {
  const [from, to] = [a, b].map((letter) => {
    const row = KEYBOARD.findIndex((keys) => keys.includes(letter));
    return { row, column: KEYBOARD[row].indexOf(letter) + row / 2 };
  });
  return Math.abs(from.row - to.row) <= 1 && Math.abs(from.column - to.column) <= 1;
}

/** A wrong digit makes another road or house, not a slip, so only letters may be changed. */
const NEVER = 99;
const CHANGES = new Uint8Array(ASCII * ASCII).fill(NEVER);
const DROPS = new Uint8Array(ASCII).fill(NEVER);
const ADDITIONS = new Uint8Array(ASCII).fill(NEVER);
for (const a of KEYBOARD.join('')) {
  const code = a.charCodeAt(0);
  DROPS[code] = VOWELS.includes(a) ? SLIP.droppedVowel : SLIP.dropped;
  ADDITIONS[code] = VOWELS.includes(a) ? SLIP.addedVowel : SLIP.added;
  for (const b of KEYBOARD.join('')) {
    const alike = SOUND_ALIKE.some((group) => group.includes(a) && group.includes(b));
    const byKey = areNeighbours(a, b) ? SLIP.neighbour : SLIP.other;
    CHANGES[code * ASCII + b.charCodeAt(0)] = alike ? SLIP.alike : byKey;
  }
}

/** A weighted edit distance from one typed word, worked out a letter of the other word at a time. */
export class SlipTable {
  private readonly typed: Uint16Array;
  private readonly additions: Uint8Array;
  private readonly meant: Uint16Array;
  private readonly costs: Uint16Array;
  private readonly width: number;

  constructor(typed: string, longestWord: number) {
    // Both words count from 1, after a letter that matches nothing.
    this.typed = Uint16Array.from(` ${typed}`.split(''), (letter) => letter.charCodeAt(0));
    this.additions = Uint8Array.from(this.typed, (code, i) => {
      const cost = ADDITIONS[code] ?? NEVER;
      return cost < NEVER && code === this.typed[i - 1] ? SLIP.doubling : cost;
    });
    this.width = this.typed.length;
    this.meant = new Uint16Array(longestWord + 1);
    this.costs = new Uint16Array(this.width * (longestWord + 1));
    for (let i = 1; i < this.width; i++) this.costs[i] = this.costs[i - 1] + this.additions[i];
  }

  /** Sets the other word's letter at `length`, and gives the least that any longer word can cost. */
  extend(length: number, letter: number): number {
    const { typed, additions, costs, width } = this;
    const before = this.meant[length - 1];
    this.meant[length] = letter;
    const plainDrop = letter < ASCII ? DROPS[letter] : NEVER;
    const drop = plainDrop < NEVER && letter === before ? SLIP.doubling : plainDrop;
    const row = length * width;
    let least = (costs[row] = costs[row - width] + drop);
    for (let i = 1, at = row + 1; i < width; i++, at++) {
      const key = typed[i];
      const change =
        key === letter ? 0 : (key | letter) < ASCII ? CHANGES[key * ASCII + letter] : NEVER;
      let cost = Math.min(
        costs[at - width - 1] + change,
        costs[at - width] + drop,
        costs[at - 1] + additions[i],
      );
      if (key === before && typed[i - 1] === letter && change < NEVER) {
        cost = Math.min(cost, costs[at - 2 * width - 2] + SLIP.swap);
      }
      costs[at] = cost;
      // The first letter of a swap looks dearer than the pair turns out to be.
      const bound =
        key === letter && i > 1 ? Math.min(cost, costs[at - width - 2] + SLIP.swap) : cost;
      if (bound < least) least = bound;
    }
    return least;
  }

  /**
   * Returns a bit mask of the letters that can follow the prefix of `length` within `budget`.
   * `minCost` is the result of `extend` for that prefix.
   */
  getNextLetterMask(length: number, minCost: number, budget: number): number {
    if (minCost + MIN_EDIT_COST <= budget) return ALL_LETTERS;
    // No new edit fits, so the letter must be a doubling, a match or the end of a transposition.
    const { typed, costs, width } = this;
    const letter = this.meant[length];
    let mask = getLetterBit(letter);
    for (let i = 1; i < width; i++) {
      if (costs[length * width + i - 1] <= budget) mask |= getLetterBit(typed[i]);
      if (typed[i] === letter) mask |= getLetterBit(typed[i - 1]);
    }
    return mask;
  }

  /** The cost of the whole typed word against the other word's first `length` letters. */
  costAt(length: number): number {
    return this.costs[(length + 1) * this.width - 1];
  }
}
