import type { Tags } from '../osm/elements';
import { isPresent } from './values';

const TIDE = /\btid(al|es?)\b|_tide/i;

const mentionsTide = (text: string | undefined): boolean => text !== undefined && TIDE.test(text);

export const isFord = (tags: Tags): boolean => isPresent(tags.ford) || tags.highway === 'ford';

export const isTidal = (tags: Tags): boolean =>
  isPresent(tags.tidal) ||
  mentionsTide(tags.ford) ||
  mentionsTide(tags.hazard) ||
  mentionsTide(tags.flood_prone) ||
  mentionsTide(tags['access:conditional']) ||
  mentionsTide(tags['motor_vehicle:conditional']);
