import type { VehicleGroup } from '@wide-berth/core';

/** The map's words for every vehicle that we plan for, from the most specific. */
export const EVERY_VEHICLE = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];

export const GROUP_BY_WORD: ReadonlyMap<string, VehicleGroup> = new Map([
  ['hgv', 'hgv'],
  ['goods', 'goods'],
  ['caravan', 'caravan'],
  ['caravans', 'caravan'],
  ['trailer', 'trailer'],
  ['trailers', 'trailer'],
  ['motorhome', 'motorhome'],
  ['motorhomes', 'motorhome'],
]);

const OTHER_USERS =
  /^(.*bus(es)?|psv|coach(es)?|taxis?|bicycles?|foot|horse|carriage|moped|mofa|motorcycles?|atv|boat|ship|tram|train|emergency|police|military|agricultural|forestry|disabled|blue.?badge.*|permit.*|private|electric|hazmat|abnormal.?loads?)$/;

/** Road users that we never plan for, so that their signs and exemptions can be passed over. */
export const isOtherUser = (word: string): boolean => OTHER_USERS.test(word);

const ACCESS_PURPOSES =
  /^(except )?(for )?(destination|deliver(y|ies)|access|(un)?loading|customers?)( only)?$/;

/** The ways of writing "except for access". */
export const isAccessPurpose = (word: string): boolean => ACCESS_PURPOSES.test(word);
