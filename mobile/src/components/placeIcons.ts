import type { Place } from '@wide-berth/core';

import type { IconName } from './Icon';

export const PLACE_ICONS: Record<Place['kind'], IconName> = {
  home: 'home',
  work: 'briefcase',
  saved: 'bookmark',
};
