import type { TurnRestriction, TurnScope } from '@wide-berth/router';

import type { OsmRelation, Tags } from '../osm/elements';
import { type ConditionalValue, isOnly, readConditional } from './conditions';
import { ALL_WEEK, hoursScope, readTimetable, withoutHours } from './hours';
import { memberIds } from './relations';
import { GROUP_BY_WORD } from './roadUsers';
import { listOf } from './values';

type TurnRule = TurnScope & Pick<TurnRestriction, 'kind'>;

const KEYS = [
  ...['', ':motorcar', ':motor_vehicle', ':vehicle'].map((suffix) => ({
    key: `restriction${suffix}`,
    group: undefined,
  })),
  ...[...GROUP_BY_WORD].map(([word, group]) => ({ key: `restriction:${word}`, group })),
];

const kindOf = (value = ''): TurnRule['kind'] | undefined =>
  /^(no|only)_(?!.*on_red)/.exec(value)?.[1] as TurnRule['kind'] | undefined;

/** The hours of the plain value: the older `hour_on` style, less any that a condition lifts. */
function standingHours(
  { day_on, day_off, hour_on, hour_off }: Tags,
  conditionals: ConditionalValue[],
  mapDate: string,
): TurnScope {
  const days = day_on && day_off ? `${day_on}-${day_off} ` : '';
  const stated =
    hour_on && hour_off ? readTimetable(`${days}${hour_on}-${hour_off}`, mapDate) : null;
  let hours = stated?.ever ?? ALL_WEEK;
  for (const { value, condition } of conditionals) {
    if (value === 'none' && isOnly(condition, 'timetable')) {
      hours = withoutHours(hours, condition.timetable.always);
    }
  }
  return hoursScope(hours);
}

function readRules(tags: Tags, mapDate: string): TurnRule[] {
  const [, typeSuffix] = (tags.type ?? '').split(':');
  if (typeSuffix && !KEYS.some(({ key }) => key === tags.type)) return [];
  return KEYS.flatMap(({ key, group = GROUP_BY_WORD.get(typeSuffix) }) => {
    const conditionals = readConditional(tags[`${key}:conditional`] ?? '', mapDate);
    const rules: TurnRule[] = conditionals.flatMap(({ value, condition }) => {
      const kind = kindOf(value);
      if (!kind) return [];
      return {
        kind,
        ...hoursScope(condition.timetable?.ever),
        ...(condition.group && { appliesTo: condition.group }),
        ...(condition.over?.dimension === 'weight' && { overWeightT: condition.over.value }),
      };
    });
    const kind = kindOf(tags[key]);
    if (kind) rules.push({ kind, ...standingHours(tags, conditionals, mapDate) });
    return rules.map((rule) => (group ? { ...rule, appliesTo: group } : rule));
  });
}

function withExceptions(rule: TurnRule, exempt: string[]): TurnRule[] {
  if (exempt.includes('motor_vehicle')) return [];
  const except = exempt.flatMap((word) => GROUP_BY_WORD.get(word) ?? []);
  return [
    {
      // With cars let off, lorries are all that is left of those we plan for.
      ...(exempt.includes('motorcar') && { appliesTo: 'hgv' }),
      ...rule,
      ...(except.length > 0 && { except }),
    },
  ];
}

export const isTurnRestriction = ({ type }: Tags): boolean => /^restriction(:|$)/.test(type ?? '');

/**
 * One restriction for each rule and pair of ways; none if it binds only other road users.
 * Null if the relation lacks the members to say where it applies.
 */
export function readTurnRestriction(
  relation: OsmRelation,
  fetchedAt: string,
): TurnRestriction[] | null {
  const { tags } = relation;
  if (!isTurnRestriction(tags)) return [];
  const from = memberIds(relation, 'from', 'way');
  const to = memberIds(relation, 'to', 'way');
  const wayIds = memberIds(relation, 'via', 'way');
  const nodeIds = memberIds(relation, 'via', 'node');
  if (from.length === 0 || to.length === 0 || wayIds.length + nodeIds.length === 0) return null;

  const via = wayIds.length > 0 ? { wayIds } : { nodeId: nodeIds[0] };
  return readRules(tags, fetchedAt)
    .flatMap((rule) => withExceptions(rule, listOf(tags.except?.replaceAll(',', ';'))))
    .flatMap((rule) =>
      from.flatMap((fromWayId) => to.map((toWayId) => ({ ...rule, fromWayId, via, toWayId }))),
    );
}
