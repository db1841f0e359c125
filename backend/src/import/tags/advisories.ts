import type { RoadFeature, VehicleGroup } from '@wide-berth/core';

import type { Tags } from '../osm/elements';
import { EVERY_VEHICLE, GROUP_BY_WORD } from './roadUsers';

type Audience = VehicleGroup | 'all';

const AUDIENCE_BY_KEY = new Map<string, Audience>([
  ...EVERY_VEHICLE.map((key): [string, Audience] => [key, 'all']),
  ...GROUP_BY_WORD,
  ['hgv_articulated', 'hgv'],
]);
const FREE_TEXT_KEYS = new Set(['note', 'description', 'warning', 'traffic_sign']);
const ADVISED_AGAINST = /unsuitable|discouraged/i;
const UNSUITABLE_FOR =
  /(?:unsuitable|not suitable|not recommended|not advised|unfit) for ([^.;]*)/gi;
const AUDIENCE_BY_PHRASE: [RegExp, Audience][] = [
  [/caravan/i, 'caravan'],
  [/trailer|towing/i, 'trailer'],
  [/motor ?home|camper/i, 'motorhome'],
  [/hgv|goods|lorr|truck|artic|\b(heavy|wide|long|large)\b/i, 'hgv'],
  [/\bmotor(s|ised|\svehicle|\straffic)|\bcars\b|^(all )?vehicles/i, 'all'],
];

const audiencesInText = (text: string): Audience[] =>
  [...text.matchAll(UNSUITABLE_FOR)].flatMap(([, whom]) =>
    AUDIENCE_BY_PHRASE.filter(([phrase]) => phrase.test(whom)).map(([, audience]) => audience),
  );

/** Blue "unsuitable for…" signs, whether mapped as access values or only in a note. */
export function readAdvisories(tags: Tags): RoadFeature[] {
  const audiences: Audience[] = [];
  for (const key in tags) {
    const audience = AUDIENCE_BY_KEY.get(key);
    if (audience && ADVISED_AGAINST.test(tags[key] ?? '')) audiences.push(audience);
    else if (FREE_TEXT_KEYS.has(key)) audiences.push(...audiencesInText(tags[key] ?? ''));
  }
  // A profile does not say whether a lorry is articulated, so that ban can only be a warning.
  if (tags.hgv_articulated === 'no') audiences.push('hgv');
  if (tags['4wd_only'] === 'yes') audiences.push('all');

  if (audiences.length === 0) return [];
  if (audiences.includes('all')) return [{ kind: 'advisory' }];
  const groups = new Set(audiences as VehicleGroup[]);
  return [...groups].map((appliesTo) => ({ kind: 'advisory', appliesTo }));
}
