import type { Dimension, RoadLimit } from '@wide-berth/core';

import type { Tags } from '../osm/elements';
import { type Condition, isOnly, readConditional } from './conditions';
import { opposite } from './direction';
import { ALL_WEEK, hoursScope, withoutHours } from './hours';
import { type LimitKey, readLimitKey } from './limitKeys';
import { readMeasure } from './measures';
import { isAccessPurpose } from './roadUsers';

interface SignedLimit {
  family: string;
  limit: RoadLimit;
}

/** A value that replaces the plain limit while a condition holds. */
interface Variation {
  key: LimitKey;
  value: string;
  condition: Condition;
}

const NO_LIMIT = /^\s*(none|no|default|unsigned|no_sign|no_indications|unlimited|)\s*$/i;
const BARE_NUMBER = /^\d+$/;

function readLimit(key: LimitKey, text: string): RoadLimit | null {
  const { dimension, appliesTo, direction, physical } = key;
  // One lane's `default` must not hide another lane's figure.
  const figures = text.split(/[;|]/).filter((figure) => !NO_LIMIT.test(figure));
  if (figures.length === 0) return null;
  const signed = key.inFeet && BARE_NUMBER.test(text) ? `${text}'` : figures.join(';').trim();
  const value = readMeasure(signed, dimension);
  return {
    dimension,
    value,
    signed,
    ...(value === null && { doubt: signed === 'below_default' ? 'low' : 'unreadable' }),
    ...(appliesTo && { appliesTo }),
    ...(direction && { direction }),
    ...(physical && { physical }),
  };
}

function readVariations(key: LimitKey, text: string, mapDate: string): Variation[] {
  if (key.form === 'conditional') {
    return readConditional(text, mapDate).map(({ value, condition }) => ({
      key,
      // Mappers write `0 @ destination` for "no limit".
      value: value === '0' && condition.forAccess ? 'none' : value,
      condition,
    }));
  }
  if (key.form === 'forAccess') return [{ key, value: text, condition: { forAccess: true } }];
  const exempt = text.toLowerCase().split(/\s*[;,]\s*/);
  return exempt.some(isAccessPurpose)
    ? [{ key, value: 'none', condition: { forAccess: true } }]
    : [];
}

/** The limits that a variation speaks of: those under its own key, or else the only candidate. */
function variedBy({ key }: Variation, signs: SignedLimit[]): SignedLimit[] {
  // A height limit marks a structure, whatever the tags say.
  const rules = signs.filter(
    ({ limit }) =>
      limit.dimension === key.dimension && key.dimension !== 'height' && !limit.physical,
  );
  const own = rules.filter(
    ({ family, limit }) => family === key.family && limit.appliesTo === key.appliesTo,
  );
  return own.length === 0 && rules.length === 1 ? rules : own;
}

function relax(limit: RoadLimit, { key, condition }: Variation): RoadLimit[] {
  const { direction } = key;
  if (direction && limit.direction === opposite(direction)) return [limit];
  let relaxed: RoadLimit;
  if (isOnly(condition, 'forAccess')) relaxed = { ...limit, exceptAccess: true };
  else if (isOnly(condition, 'timetable')) {
    const hours = withoutHours(limit.hours ?? ALL_WEEK, condition.timetable.always);
    relaxed = { ...limit, ...hoursScope(hours) };
  } else return [limit];
  if (!direction || limit.direction) return [relaxed];
  return [
    { ...relaxed, direction },
    { ...limit, direction: opposite(direction) },
  ];
}

function vary(plain: SignedLimit[], variations: Variation[]): RoadLimit[] {
  let signs = plain;
  const added: RoadLimit[] = [];
  for (const variation of variations) {
    const { timetable, group } = variation.condition;
    const replacement = readLimit(variation.key, variation.value);
    if (replacement) {
      added.push({
        ...replacement,
        ...hoursScope(timetable?.ever),
        ...(group && { appliesTo: group }),
      });
    }
    const raisedTo = replacement ? (replacement.value ?? 0) : Infinity;
    const varied = variedBy(variation, signs);
    signs = signs.flatMap((sign) =>
      varied.includes(sign) && raisedTo > (sign.limit.value ?? 0)
        ? relax(sign.limit, variation).map((limit) => ({ ...sign, limit }))
        : sign,
    );
  }
  return [...signs.map(({ limit }) => limit), ...added];
}

/** One sign is often mapped twice, in metres and in feet. */
function strictestOfEachScope(limits: RoadLimit[]): RoadLimit[] {
  const byScope = new Map<string, RoadLimit>();
  for (const limit of limits) {
    const { dimension, doubt, appliesTo, direction, hours, exceptAccess } = limit;
    const scope = [dimension, doubt, appliesTo, direction, exceptAccess, hours].join();
    const rival = byScope.get(scope);
    if (!rival || (limit.value ?? 0) < (rival.value ?? 0)) byScope.set(scope, limit);
  }
  return [...byScope.values()];
}

/** Every height, width, weight and length limit in the tags of a way or a node. */
export function readLimits(tags: Tags, mapDate: string): RoadLimit[] {
  const signs: SignedLimit[] = [];
  const variations: Variation[] = [];
  for (const name in tags) {
    const key = name.startsWith('max') && readLimitKey(name);
    if (!key) continue;
    const text = tags[name] ?? '';
    if (key.form === 'plain' && !text.includes('@')) {
      const limit = readLimit(key, text);
      if (limit) signs.push({ family: key.family, limit });
    } else {
      const form = text.includes('@') ? 'conditional' : key.form;
      variations.push(...readVariations({ ...key, form }, text, mapDate));
    }
  }
  const limits =
    signs.length + variations.length > 0 ? strictestOfEachScope(vary(signs, variations)) : [];
  // Axle weights are not asked of the driver, so the sign is passed on for them to judge.
  if (!NO_LIMIT.test(tags.maxaxleload ?? '')) {
    const signed = `${tags.maxaxleload} per axle`;
    limits.push({
      dimension: 'weight',
      value: null,
      doubt: 'unreadable',
      signed,
      appliesTo: 'hgv',
    });
  }
  return limits;
}

export function strictestValue(limits: RoadLimit[], dimension: Dimension): number | null {
  let least: number | null = null;
  for (const limit of limits) {
    if (limit.dimension === dimension && limit.value !== null) {
      least = Math.min(limit.value, least ?? Infinity);
    }
  }
  return least;
}
