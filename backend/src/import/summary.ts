import type { MapVersion } from '../database';

/** What the files lacked, or said in a way that could not be used. */
export interface MapFlaws {
  unreadableLimits: number;
  unmeasuredBridges: number;
  incompleteRoads: number;
  incompleteAreas: number;
  unusableRestrictions: number;
}

export interface ImportSummary {
  map: MapVersion;
  /** What was stored, by plural noun. */
  counts: Record<string, number>;
  flaws: MapFlaws;
}

const FLAW_WORDS: Record<keyof MapFlaws, string> = {
  unreadableLimits: 'roads with an unreadable limit (shown as a hazard)',
  unmeasuredBridges: 'roads under something with no mapped height (shown as a hazard)',
  incompleteRoads: 'roads with missing nodes (the usable parts are kept)',
  incompleteAreas: 'areas with missing members (the whole rings are kept)',
  unusableRestrictions: 'turn restrictions with missing or unconnected members (left out)',
};

const line = (words: string, count: number): string =>
  `${count.toLocaleString('en-GB').padStart(12)} ${words}`;

export function describeSummary({ map, counts, flaws }: ImportSummary): string {
  return [
    `Map ${map.version} is live, with data from ${map.fetchedAt.slice(0, 10)}.`,
    ...Object.entries(counts).map(([words, count]) => line(words, count)),
    'Gaps in the data:',
    ...Object.entries(FLAW_WORDS).map(([key, words]) => line(words, flaws[key as keyof MapFlaws])),
  ].join('\n');
}
