import type { LonLat } from '@wide-berth/core';

import { isInUk } from '../uk';
import { fromNationalGrid } from './gazetteer';

const DECIMAL = String.raw`[-+]?\d{1,3}\.\d+`;
const DECIMAL_PAIR = new RegExp(
  String.raw`^[(\[]?(?:lat\w*[:= ]+)?(${DECIMAL})°?[,; /]+(?:l\w+[:= ]+)?(${DECIMAL})°?[)\]]?$`,
);
/** A map link's pin comes before its viewport. */
const IN_LINKS = [
  String.raw`!3d(${DECIMAL})!4d(${DECIMAL})`,
  String.raw`lat=(${DECIMAL})&m?lon=(${DECIMAL})`,
  String.raw`[@=:/](${DECIMAL})(?:[,/]|%2c)(${DECIMAL})`,
].map((pattern) => new RegExp(pattern));
const DECIMAL_COMMAS = /^(\s*-?\d+),(\d+[,; ]+-?\d+),/;
const ANGLE = String.raw`(\d{1,3}(?:\.\d+)?(?:[° ]+\d{1,2}(?:\.\d+)?(?:[' ]+\d{1,2}(?:\.\d+)?)?)?)[°'" ]*`;
const HEMISPHERE_LAST = new RegExp(`^${ANGLE}([ns])[, ]*${ANGLE}([ew])$`);
const HEMISPHERE_FIRST = new RegExp(`^([ns]) ?${ANGLE},? ?([ew]) ?${ANGLE}$`);
const GRID_REFERENCE = /^([hnost])([a-hj-z]) ?(\d{3,5} \d{3,5}|\d{6,10})$/;
const GRID_LETTERS = 'abcdefghjklmnopqrstuvwxyz';
const GRID_SQUARE_M = 100_000;

function degreesOf(angle: string, hemisphere: string): number {
  const size = angle.split(/[°' ]+/).reduce((sum, part, i) => sum + Number(part) / 60 ** i, 0);
  return hemisphere === 's' || hemisphere === 'w' ? -size : size;
}

function readWithHemispheres(text: string): LonLat | null {
  const last = HEMISPHERE_LAST.exec(text);
  if (last) return [degreesOf(last[3], last[4]), degreesOf(last[1], last[2])];
  // "N1 E2" is more likely to be postcodes.
  const first = /[.°]/.test(text) && HEMISPHERE_FIRST.exec(text);
  return first ? [degreesOf(first[4], first[3]), degreesOf(first[2], first[1])] : null;
}

function readDecimals(text: string): LonLat | null {
  const patterns = /^(https?|geo):/.test(text) ? IN_LINKS : [DECIMAL_PAIR];
  const match = patterns.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return null;
  const [lat, lon] = [Number(match[1]), Number(match[2])];
  // Latitude usually comes first, but only one order can be in the UK.
  return isInUk([lat, lon]) ? [lat, lon] : [lon, lat];
}

/** The middle of the square that a reference such as `SK 861 088` names. */
function readGridReference(text: string): LonLat | null {
  const [, major, minor, figures = ''] = GRID_REFERENCE.exec(text) ?? [];
  const half = Math.floor(figures.length / 2);
  const [east, north] = figures.includes(' ')
    ? figures.split(' ')
    : [figures.slice(0, half), figures.slice(half)];
  if (!major || east.length !== north.length) return null;
  // Each letter picks one of 5 × 5 squares, read from the top left. The grid's origin is in SV.
  const [outer, inner] = [GRID_LETTERS.indexOf(major), GRID_LETTERS.indexOf(minor)];
  const column = ((outer % 5) - 2) * 5 + (inner % 5);
  const row = (3 - Math.floor(outer / 5)) * 5 + 4 - Math.floor(inner / 5);
  const metres = (square: number, digits: string): number =>
    (square + (Number(digits) + 0.5) / 10 ** digits.length) * GRID_SQUARE_M;
  return fromNationalGrid(metres(column, east), metres(row, north));
}

/** A position from pasted degrees, a map link or a National Grid reference. */
export function readCoordinates(query: string): LonLat | null {
  const text = query
    .toLowerCase()
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"')
    .replaceAll('º', '°')
    .replace(DECIMAL_COMMAS, '$1.$2.')
    .replace(/\s+/g, ' ')
    .trim();
  return readDecimals(text) ?? readWithHemispheres(text) ?? readGridReference(text);
}
