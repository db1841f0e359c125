import Papa from 'papaparse';

import { FeedError, type SegmentSpeeds } from './trafficSource';

export const MAX_FEED_ROWS = 10_000_000;

const MAX_LINES_ABOVE_DATA = 50;
const SNIFFED_CHARACTERS = 64 * 1024;
const KMH_PER_MPH = 1.609344;

const NODE_ID = /^-?\d{1,15}(\.0+)?$/;
const SPEED = /^\d+([.,]\d+)?$/;
const ROUNDED_ID = /^\d[.,]\d+e\+?\d+$/i;
const DELIMITER_BETWEEN_NUMBERS = /^[\s",;|]{0,9}-?\d[\d.]*"? *([,;\t|])[ "]*-?\d/m;

interface Columns {
  from: number;
  to: number;
  speed: number;
  kmhPerUnit: number;
}

/** Takes the columns from a header that names them, in whatever order. */
function columnsNamedBy(fields: string[]): Columns | undefined {
  const names = fields.map((field) =>
    field
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replaceAll('_', ' ')
      .toLowerCase(),
  );
  const [from, to, speed] = [
    /\b(from|source|start)/,
    /\b(to|target|end)(\b|node|osm)/,
    /speed|km\W?h|kph|mph/,
  ].map((pattern) =>
    names.findIndex((name) => pattern.test(name) && !/time|date|free|limit/.test(name)),
  );
  if (new Set([-1, from, to, speed]).size < 4) return undefined;
  return { from, to, speed, kmhPerUnit: names[speed].includes('mph') ? KMH_PER_MPH : 1 };
}

function faultIn(from: string, to: string, speed: string): string | undefined {
  if (NODE_ID.test(from) && NODE_ID.test(to) && SPEED.test(speed)) return undefined;
  if (ROUNDED_ID.test(from) || ROUNDED_ID.test(to)) {
    return 'has a node id that a spreadsheet has rounded; save the ids as whole numbers';
  }
  if (!to || !speed) return 'is incomplete; each row needs from_osm_node,to_osm_node,km/h';
  return SPEED.test(speed)
    ? 'has a node id that is not a whole number'
    : 'has a speed that is not a number of km/h, zero or more';
}

function countLines(text: string): number {
  let count = 1;
  for (const newline = /\r\n?|\n/g; newline.test(text);) count++;
  return count;
}

/**
 * Reads `from_osm_node,to_osm_node,km/h` rows, below any title and header. One bad row refuses the
 * whole feed, since it usually means that the file was cut short or is something else.
 */
export function parseFeed(text: string): SegmentSpeeds {
  const capacity = countLines(text);
  if (capacity > MAX_FEED_ROWS) throw new FeedError(`The feed has over ${MAX_FEED_ROWS} lines.`);
  const fromNodes = new Float64Array(capacity);
  const toNodes = new Float64Array(capacity);
  const kmh = new Float32Array(capacity);
  let columns: Columns | undefined;
  let line = 0;
  let count = 0;

  const takeRow = (fields: string[]): void => {
    line++;
    const first = fields.findIndex((field) => field.trim() !== '');
    if (first < 0 || fields[first].startsWith('#')) return;
    if (!/^\s*-?\d[\d.,e+]*\s*$/i.test(fields[columns?.from ?? first] ?? '')) {
      const named = columnsNamedBy(fields);
      columns = named ?? columns;
      if (named || (count === 0 && line <= MAX_LINES_ABOVE_DATA)) return;
    }
    columns ??= { from: first, to: first + 1, speed: first + 2, kmhPerUnit: 1 };
    const from = fields[columns.from]?.trim() ?? '';
    const to = fields[columns.to]?.trim() ?? '';
    const speed = fields[columns.speed]?.trim() ?? '';
    const fault = faultIn(from, to, speed);
    if (fault) throw new FeedError(`Line ${line} of the feed ${fault}.`);
    fromNodes[count] = Number(from);
    toNodes[count] = Number(to);
    kmh[count++] = Number(speed.replace(',', '.')) * columns.kmhPerUnit;
  };

  const delimiter = DELIMITER_BETWEEN_NUMBERS.exec(text.slice(0, SNIFFED_CHARACTERS))?.[1];
  Papa.parse<string[]>(text, {
    delimiter,
    step: ({ data, errors }) => {
      if (errors.some(({ type }) => type === 'Quotes')) {
        throw new FeedError(`Line ${line + 1} of the feed has an unmatched quotation mark.`);
      }
      takeRow(data);
    },
  });
  if (count === 0) {
    throw new FeedError('The feed has no rows of from_osm_node,to_osm_node,km/h in UTF-8 text.');
  }
  return {
    fromNodes: fromNodes.subarray(0, count),
    toNodes: toNodes.subarray(0, count),
    kmh: kmh.subarray(0, count),
  };
}
