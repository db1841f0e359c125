import type { LatLon } from '@wide-berth/core';

import { onMap } from './shapes';
import { SPOTS } from './spots';

export const landmark = (name: keyof typeof SPOTS): LatLon => onMap(SPOTS[name]);
