import type { Dimension, OverheadStructure, RoadLimit, VehicleGroup } from '../model';
import { type FlaggedStretch, isMeasured, type RouteHazard } from '../rules';
import { spokenDistance, spokenLimit } from './spokenMeasures';
import type { RouteWarning } from './warnings';

/** Shorter than this, a stretch's length is not worth saying. */
const SHORT_STRETCH_M = 150;

/** Said as "{what} {where}, {figure}. {advice}." */
export interface WarningWords {
  what: string;
  /** `what` ends in a length, so a distance to it must come first. */
  hasLength?: boolean;
  figure?: string;
  advice?: string;
}

const LIMIT_NAMES: Record<Dimension, string> = {
  height: 'low bridge',
  width: 'width limit',
  weight: 'weight limit',
  length: 'length limit',
};

const GROUP_NAMES: Record<VehicleGroup, string> = {
  goods: 'goods vehicles',
  hgv: 'lorries',
  caravan: 'caravans',
  trailer: 'trailers',
  motorhome: 'motorhomes',
};

const STRUCTURE_NAMES: Record<OverheadStructure, string> = {
  railway: 'railway bridge',
  road: 'bridge',
  aqueduct: 'aqueduct',
  building: 'archway',
};

const groupName = (group: VehicleGroup | undefined): string =>
  group ? GROUP_NAMES[group] : 'motor vehicles';

export const limitWords = (limit: RoadLimit): WarningWords => ({
  what: LIMIT_NAMES[limit.dimension],
  figure: isMeasured(limit) ? spokenLimit(limit) : undefined,
});

function getNarrowWords(kind: string, lengthM: number, moreM: number): WarningWords {
  const figure =
    moreM < SHORT_STRETCH_M ? undefined : `and later for ${spokenDistance(moreM)} more`;
  return lengthM < SHORT_STRETCH_M
    ? { what: 'the road narrows', figure }
    : { what: `${kind} for ${spokenDistance(lengthM)}`, hasLength: true, figure };
}

function stretchWords(
  { verdict, singleTrackM }: FlaggedStretch,
  lengthM: number,
  moreM = 0,
): WarningWords {
  switch (verdict.reason) {
    case 'over_limit':
      return { ...limitWords(verdict.limit), advice: 'your vehicle is over the limit' };
    case 'banned':
      return { what: `road closed to ${groupName(verdict.ban.appliesTo)}` };
    case 'narrower_than_vehicle':
      return { what: 'very narrow road' };
    default:
      return getNarrowWords(singleTrackM > 0 ? 'single track' : 'narrow road', lengthM, moreM);
  }
}

function hazardWords(hazard: RouteHazard): WarningWords {
  switch (hazard.kind) {
    case 'ford':
      return { what: 'ford', advice: 'check the depth' };
    case 'tidal':
      return { what: 'tidal road', advice: 'check safe crossing times' };
    case 'hairpin':
      return { what: 'hairpin bend' };
    case 'unpaved':
      return { what: 'unsurfaced road' };
    case 'steep':
      return {
        what: 'steep hill',
        figure: hazard.percent ? `${Math.round(hazard.percent)} per cent` : undefined,
      };
    case 'advisory':
      return { what: `road unsuitable for ${groupName(hazard.appliesTo)}` };
    case 'unmeasured_bridge':
      return { what: STRUCTURE_NAMES[hazard.under], figure: 'height not mapped' };
    case 'tight_fit':
      return {
        ...(hazard.limit ? limitWords(hazard.limit) : { what: 'very narrow road' }),
        advice: 'it will be a tight fit',
      };
    case 'low_unknown':
      return { what: 'low headroom', advice: 'check the sign' };
    case 'unreadable_limit':
      return { what: `${hazard.limit.dimension} limit`, advice: 'check the sign' };
    case 'length_unchecked':
      return { ...limitWords(hazard.limit), advice: 'check your length' };
    case 'access_only':
      return hazard.limit
        ? {
            what: LIMIT_NAMES[hazard.limit.dimension],
            figure: `${spokenLimit(hazard.limit)}, except for access`,
          }
        : { what: 'access-only road' };
  }
}

/** The words for a warning, of which `lengthM` is still to be driven. */
export const warningWords = (warning: RouteWarning, lengthM: number): WarningWords =>
  'stretch' in warning
    ? stretchWords(warning.stretch, lengthM, warning.moreM)
    : hazardWords(warning.hazard);
