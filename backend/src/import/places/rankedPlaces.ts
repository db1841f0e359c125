import { join } from 'node:path';

import type { CopyValue } from '../../database';
import {
  LONGEST_PREFIX,
  NEARBY_ZOOMS,
  PLACE_COLUMNS,
  type PlaceRow,
  SHORTEST_PREFIX,
  squareScopes,
  term,
  TIER_RATIO,
  tierScope,
  TOP_TIER,
} from '../../search/gazetteer';
import { Spool } from '../spool';
import { boxAt } from './spatialIndex';

const MOST_IMPORTANT = 100;
const PLACES_PER_BUCKET = 50_000;
const BUCKETS_PER_IMPORTANCE = 10_000;

/** Orders places by importance, on disk, and counts the words that they are found by. */
export class RankedPlaces {
  private readonly spool: Spool<PlaceRow>;
  private readonly uses = new Map<string, [inNames: number, inContexts: number]>();
  private count = 0;

  constructor(scratchDir: string) {
    this.spool = new Spool(join(scratchDir, 'places'));
  }

  add(place: PlaceRow): void {
    const batch = Math.floor(this.count++ / PLACES_PER_BUCKET);
    this.spool.add((MOST_IMPORTANT - place.importance) * BUCKETS_PER_IMPORTANCE + batch, place);
  }

  /** Rows of `PLACE_COLUMNS` and the terms, the most important place first. */
  *rows(onProgress: (share: number) => void): Generator<CopyValue[]> {
    let rank = 0;
    for (const bucket of this.spool.buckets()) {
      onProgress(rank / this.count);
      for (const place of this.spool.read(bucket)) {
        yield [...PLACE_COLUMNS.map((column) => place[column]), this.termsOf(place, rank++)];
      }
    }
  }

  /** One row: the sorted words, and the two counts of each in turn. Call it after `rows`. */
  vocabulary(): CopyValue[] {
    const words = [...this.uses.keys()].sort();
    return [words.join(' '), JSON.stringify(words.flatMap((word) => this.usesOf(word)))];
  }

  private usesOf(word: string): [number, number] {
    let uses = this.uses.get(word);
    if (!uses) this.uses.set(word, (uses = [0, 0]));
    return uses;
  }

  private termsOf({ names, context, lon, lat }: PlaceRow, rank: number): string {
    if (!names) return '';
    const keys = names.replaceAll(' ', '').split('|');
    const words = [...new Set(names.split(/[ |]/))];
    const terms = keys.map(term.wholeName);
    for (const word of words) {
      this.usesOf(word)[0]++;
      terms.push(term.nameWord(word));
      for (let size = SHORTEST_PREFIX; size <= Math.min(word.length, LONGEST_PREFIX); size++) {
        terms.push(term.prefix(word.slice(0, size)));
      }
    }
    for (const word of context.match(/[^ |]+/g) ?? []) {
      this.usesOf(word)[1]++;
      terms.push(term.contextWord(word));
    }
    const scopes = Object.values(NEARBY_ZOOMS).flatMap((zoom) =>
      squareScopes(boxAt([lon, lat]), zoom),
    );
    for (let tier = 1; tier <= TOP_TIER && rank < this.count / TIER_RATIO ** tier; tier++) {
      scopes.push(tierScope(tier));
    }
    for (const word of [...keys, ...words]) {
      for (const scope of scopes) terms.push(term.inScope(scope, word));
    }
    return terms.join(' ');
  }
}
