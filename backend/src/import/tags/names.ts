import type { Tags } from '../osm/elements';
import { listOf } from './values';

const SIGNED_NUMBER = /^[MAB]\d{1,4}(\(M\))?$|^M6TOLL$/;

/** The road numbers on signs. Councils' own C and U numbers mean nothing to a driver. */
export const readRoadNumbers = (text: string | undefined): string[] =>
  listOf(text)
    .map((ref) => ref.toUpperCase().replace(/\s|\(T\)/g, ''))
    .filter((ref) => SIGNED_NUMBER.test(ref))
    .map((ref) => ref.replace('TOLL', ' Toll'));

export const readName = (tags: Tags): string | null =>
  (tags.name ?? tags['name:en'])?.trim() || null;
