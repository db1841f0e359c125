import { isDeepStrictEqual } from 'node:util';

import type {
  RoadBan,
  RoadFacts,
  RoadLimit,
  SignScope,
  TravelDirection,
  VehicleGroup,
} from '@wide-berth/core';

import type { Tags } from '../osm/elements';
import { type AccessLevel, isLooser, readAccessLevel } from './accessLevels';
import { type ConditionalValue, isOnly, readConditional } from './conditions';
import { ALL_WEEK, hoursScope, withoutHours } from './hours';
import { memoise } from './memoise';
import { EVERY_VEHICLE, GROUP_BY_WORD } from './roadUsers';

/** Results are shared between ways, so they are never changed. */
export interface Access {
  /** What holds for every vehicle, both ways and at all hours. Absent where no tag says. */
  readonly level?: 'open' | RoadFacts['access'] | 'closed';
  readonly bans: readonly RoadBan[];
  /** From conditions such as `no @ (length > 12)`. */
  readonly limits: readonly RoadLimit[];
}

interface Rule {
  level?: AccessLevel;
  conditionals: ConditionalValue[];
}

type Sign = RoadBan | RoadLimit;

const UNTAGGED: Access = { bans: [], limits: [] };
const ACCESS_KEYS = new Set(
  [...EVERY_VEHICLE, ...GROUP_BY_WORD.keys()]
    .flatMap((word) => [word, `${word}:forward`, `${word}:backward`])
    .flatMap((key) => [key, `${key}:conditional`]),
);
/** Whose own key overrides a wider one. `trailer=yes` is absent: it lets no motor vehicle in. */
const OVERRIDES: Partial<Record<VehicleGroup | 'all', VehicleGroup[]>> = {
  all: ['hgv', 'goods', 'motorhome'],
  goods: ['hgv'],
  trailer: ['caravan'],
};

/** The first plain value among the words, with the conditional ones that are as specific or more. */
function ruleFor(tags: Tags, words: string[], direction: TravelDirection, mapDate: string): Rule {
  const conditionals: ConditionalValue[] = [];
  for (const key of words.flatMap((word) => [`${word}:${direction}`, word])) {
    conditionals.push(...readConditional(tags[`${key}:conditional`] ?? '', mapDate));
    const level = readAccessLevel(tags[key] ?? '');
    if (level) return { level, conditionals };
  }
  return { conditionals };
}

/** The ban that a plain value makes, less whatever its conditional values lift. */
function standingBan({ level = 'open', conditionals }: Rule): RoadBan | null {
  if (level === 'open') return null;
  const ban: RoadBan = level === 'closed' ? {} : { exceptAccess: true };
  for (const { value, condition } of conditionals) {
    const instead = readAccessLevel(value);
    if (!instead || !isLooser(instead, level)) continue;
    if (isOnly(condition, 'forAccess')) ban.exceptAccess = true;
    if (isOnly(condition, 'timetable')) {
      const hours = withoutHours(ban.hours ?? ALL_WEEK, condition.timetable.always);
      Object.assign(ban, hoursScope(hours));
    }
    if (isOnly(condition, 'upTo') && condition.upTo.dimension === 'weight') {
      ban.overWeightT = condition.upTo.value;
    }
  }
  return ban.hours?.length === 0 ? null : ban;
}

/** Any part of the condition that cannot be read is taken to hold. */
function conditionalSign({ value, condition, signed }: ConditionalValue): Sign | null {
  const level = readAccessLevel(value);
  const { forAccess, timetable, group, over } = condition;
  if (!level || level === 'open' || forAccess) return null;
  const scope: SignScope = {
    ...hoursScope(timetable?.ever),
    ...(group && { appliesTo: group }),
    ...(level !== 'closed' && { exceptAccess: true }),
  };
  if (over && over.dimension !== 'weight') return { ...scope, ...over };
  return { ...scope, signed, ...(over && { overWeightT: over.value }) };
}

function signsFacing(tags: Tags, direction: TravelDirection, mapDate: string): Sign[] {
  const rules: (Rule & { group?: VehicleGroup })[] = [
    ruleFor(tags, EVERY_VEHICLE, direction, mapDate),
    ...[...GROUP_BY_WORD].map(([word, group]) => ({
      ...ruleFor(tags, [word], direction, mapDate),
      group,
    })),
  ];
  return rules.flatMap((rule) => {
    const { group, level = 'open' } = rule;
    // `hgv=designated` on a depot's private road does not make it a through route.
    const exempts = (OVERRIDES[group ?? 'all'] ?? []).filter(
      (narrower) =>
        level !== 'private' &&
        rules.some((own) => own.group === narrower && own.level && isLooser(own.level, level)),
    );
    const standing = standingBan(rule);
    if (standing && exempts.length > 0) standing.exempts = exempts;
    return [standing, ...rule.conditionals.map(conditionalSign)]
      .filter((sign) => sign !== null)
      .map((sign) => (group ? { ...sign, appliesTo: group } : sign));
  });
}

const includes = (signs: Sign[], sign: Sign): boolean =>
  signs.some((other) => isDeepStrictEqual(other, sign));

const readAccessTags = memoise((json: string, mapDate: string): Access => {
  const tags: Tags = JSON.parse(json);
  const forward = signsFacing(tags, 'forward', mapDate);
  const backward = signsFacing(tags, 'backward', mapDate);
  const signs: Sign[] = [
    ...forward.map((sign): Sign =>
      includes(backward, sign) ? sign : { ...sign, direction: 'forward' },
    ),
    ...backward
      .filter((sign) => !includes(forward, sign))
      .map((sign): Sign => ({ ...sign, direction: 'backward' })),
  ];
  if (includes(signs, {})) return { ...UNTAGGED, level: 'closed' };

  const scoped = signs.filter((sign) => !isDeepStrictEqual(sign, { exceptAccess: true }));
  const stated = ruleFor(tags, EVERY_VEHICLE, 'forward', mapDate).level;
  const forAccess = stated === 'private' ? stated : 'destination';
  return {
    level: scoped.length < signs.length ? forAccess : stated && 'open',
    bans: scoped.filter((sign) => !('dimension' in sign)),
    limits: scoped.filter((sign) => 'dimension' in sign),
  };
});

export const isAccessKey = (key: string): boolean => ACCESS_KEYS.has(key);

/** Who may use a way or pass a node. The most specific key wins. */
export function readAccess(tags: Tags, mapDate: string): Access {
  let relevant: Record<string, string | undefined> | undefined;
  for (const key in tags) {
    if (isAccessKey(key)) (relevant ??= {})[key] = tags[key];
  }
  return relevant ? readAccessTags(JSON.stringify(relevant), mapDate) : UNTAGGED;
}
