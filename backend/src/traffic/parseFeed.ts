import type { TrafficRows } from '@wide-berth/router';
import Papa from 'papaparse';

import { type Columns, columnsInOrder, columnsNamedBy } from './feedColumns';
import { FeedError } from './trafficSource';

const MAX_LINES = 10_000_000;
const MAX_LINES_ABOVE_DATA = 50;
const MAX_QUOTED_LENGTH = 24;
const CHUNK_CHARACTERS = 256 * 1024;

const ROW_FORMAT = 'from_osm_node,to_osm_node,km/h';
const NODE_ID = /^\s*-?(\d{1,15}(\.0+)?|\d\.\d{15,}e\+\d\d)\s*$/;
const GROUPED_NODE_ID = /^\s*\d{1,3}([,.\s'])\d{3}(\1\d{3}){0,3}\s*$/;
const MISSING_SPEED = /^\s*(nan|#?n\/?a|null)?\s*$/i;
const SPEED = /^\s*\d{1,4}([.,]\d+)?(e[+-]?0?[0-3])?\s*$/i;
const ROUNDED_ID = /\de\+?\d/i;
const STARTS_WITH_NUMBER = /^\s*-?\d[\d., ]*(e|$)/i;
const DELIMITER_BETWEEN_NUMBERS = /^[\s",;|]{0,9}-?\d[\d.e+]*"? *([,;\t|])[ "]*-?\d/im;

/** Returns NaN if `text` is not a node id. */
function parseNodeId(text: string): number {
  if (NODE_ID.test(text)) return Number(text);
  return GROUPED_NODE_ID.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}

const quoteField = (text: string): string => JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH));

function describeRowError(from: string, to: string, speed: string): string {
  if (!to.trim() || !speed.trim()) return `is incomplete; each row needs ${ROW_FORMAT}`;
  const invalidId = [from, to].find((id) => Number.isNaN(parseNodeId(id)));
  if (invalidId === undefined)
    return `has speed ${quoteField(speed)}, which is not a number of km/h`;
  return ROUNDED_ID.test(invalidId)
    ? `has node id ${quoteField(invalidId)}, which a spreadsheet has rounded; save the ids as integers`
    : `has node id ${quoteField(invalidId)}, which is not an integer`;
}

function countLines(text: string): number {
  let count = 1;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

class FeedRows {
  line = 0;
  private count = 0;
  private lastEmptySpeedLine?: number;
  private columns?: Columns;
  private lineAbove: string[] = [];
  private readonly speeds: TrafficRows;

  constructor(capacity: number) {
    this.speeds = {
      fromNodes: new Float64Array(capacity),
      toNodes: new Float64Array(capacity),
      kmh: new Float32Array(capacity),
    };
  }

  take(fields: string[]): void {
    this.line++;
    const columns = this.columns ?? columnsInOrder(fields, this.lineAbove);
    const {
      [columns.from]: from = '',
      [columns.to]: to = '',
      [columns.speed]: speed = '',
    } = fields;
    const fromNode = parseNodeId(from);
    const toNode = parseNodeId(to);
    const hasNodeIds = !Number.isNaN(fromNode) && !Number.isNaN(toNode);
    if (hasNodeIds && SPEED.test(speed)) {
      this.columns = columns;
      this.speeds.fromNodes[this.count] = fromNode;
      this.speeds.toNodes[this.count] = toNode;
      this.speeds.kmh[this.count++] = Number(speed.replace(',', '.')) * columns.kmhPerUnit;
    } else if (hasNodeIds && MISSING_SPEED.test(speed) && columns.speed < fields.length) {
      // A row with no measurement leaves its segment uncovered.
      if (!speed.trim()) this.lastEmptySpeedLine = this.line;
    } else if (!this.takeAsLayout(fields)) {
      throw new FeedError(`Line ${this.line} of the feed ${describeRowError(from, to, speed)}.`);
    }
  }

  finish(): TrafficRows {
    // With no newline after it, an empty speed means that the file is truncated.
    if (this.lastEmptySpeedLine === this.line) {
      throw new FeedError(`Line ${this.line} of the feed is incomplete; it ends before the speed.`);
    }
    if (this.count === 0) throw new FeedError(`The feed has no rows of ${ROW_FORMAT} in UTF-8.`);
    const { fromNodes, toNodes, kmh } = this.speeds;
    return {
      fromNodes: fromNodes.subarray(0, this.count),
      toNodes: toNodes.subarray(0, this.count),
      kmh: kmh.subarray(0, this.count),
    };
  }

  /** Accepts blank lines, comments, headers, and a title above the data. */
  private takeAsLayout(fields: string[]): boolean {
    if (/^\s*(#|$)/.test(fields.join(''))) return true;
    if (fields.some((field) => STARTS_WITH_NUMBER.test(field))) return false;
    const named = columnsNamedBy(fields);
    this.columns = named ?? this.columns;
    this.lineAbove = fields;
    return named !== undefined || (this.count === 0 && this.line <= MAX_LINES_ABOVE_DATA);
  }
}

/** One bad row refuses the whole feed, as it usually means a file cut short or of another kind. */
export function parseFeed(feed: string): TrafficRows {
  const text = feed.replace(/\r\n?/g, '\n');
  const lines = countLines(text);
  if (lines > MAX_LINES) throw new FeedError(`The feed has over ${MAX_LINES / 1e6} million lines.`);

  const rows = new FeedRows(lines);
  Papa.parse<string[]>(text, {
    delimiter: DELIMITER_BETWEEN_NUMBERS.exec(text.slice(0, CHUNK_CHARACTERS))?.[1],
    newline: '\n',
    chunkSize: CHUNK_CHARACTERS,
    chunk: ({ data, errors }: Papa.ParseResult<string[]>) => {
      const misquoted = errors.find(({ type }) => type === 'Quotes');
      // Papa Parse keeps each chunk's array until the end, so the rows are taken out of it.
      for (const fields of data.splice(0, misquoted?.row ?? data.length)) rows.take(fields);
      if (misquoted) {
        throw new FeedError(`Line ${rows.line + 1} of the feed has an unmatched quotation mark.`);
      }
    },
    complete: () => undefined,
  });
  return rows.finish();
}
