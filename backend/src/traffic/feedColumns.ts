import { METRES_PER_MILE } from '@wide-berth/core';

export interface Columns {
  from: number;
  to: number;
  speed: number;
  kmhPerUnit: number;
}

const FROM = /\b(from|source|start)/;
const TO = /\b(to|target|end)(\b|node|osm)/;
const SPEED = /speed|km\W?h|kph|mph/;
// Vendors add columns such as start_time and free_flow_speed.
const SOMETHING_ELSE = /time|date|free|limit|typical/;

/** Takes the columns from a header that names them, in whatever order. */
export function columnsNamedBy(header: string[]): Columns | undefined {
  const names = header.map((name) =>
    name
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replaceAll('_', ' ')
      .toLowerCase(),
  );
  const [from, to, speed] = [FROM, TO, SPEED].map((pattern) =>
    names.findIndex((name) => pattern.test(name) && !SOMETHING_ELSE.test(name)),
  );
  if (new Set([-1, from, to, speed]).size < 4) return undefined;
  return { from, to, speed, kmhPerUnit: kmhPerUnitOf(names[speed]) };
}

/** The first three columns in use. The line above them may still give the unit. */
export function columnsInOrder(row: string[], lineAbove: string[]): Columns {
  const from = row.findIndex((field) => field.trim() !== '');
  return { from, to: from + 1, speed: from + 2, kmhPerUnit: kmhPerUnitOf(lineAbove[from + 2]) };
}

const kmhPerUnitOf = (name = ''): number => (/mph/i.test(name) ? METRES_PER_MILE / 1000 : 1);
