import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';

import { CsvError, parse } from 'csv-parse';
import { toNormalised } from 'postcode';

import { GRID_EXTENT_M } from '../../search/gazetteer';
import { ImportError } from '../importError';

export interface GridPostcode {
  code: string;
  /** Null where none is published. */
  position: [eastingM: number, northingM: number] | null;
}

type Columns = [postcode: number, easting: number, northing: number];

const PUBLISHED_COLUMNS: Columns = [0, 2, 3];
const HEADINGS = [/^(pc|post ?code)$/i, /^(ea|eastings?)$/i, /^(no|northings?)$/i];
const WHOLE_METRES = /^(\d+|\d{1,3}(?:[,.\s']\d{3})+)(?:[.,]\d{1,2})?$/;
/** No postcode has a figure this small, so it is in degrees or from the wrong column. */
const LEAST_GRID_M = 5_000;
const MOST_TITLE_ROWS = 10;

function columnsNamedIn(cells: string[]): Columns | null {
  const columns = HEADINGS.map((heading) => cells.findIndex((cell) => heading.test(cell.trim())));
  return columns.includes(-1) ? null : (columns as Columns);
}

function readMetres(cell: string | undefined): number {
  if (cell?.trim() === '') return 0;
  return Number(WHOLE_METRES.exec(cell?.trim() ?? '')?.[1].replace(/\D/g, ''));
}

function readPosition(
  cells: (string | undefined)[],
  refuse: (fault: string) => never,
): GridPostcode['position'] {
  const [east, north] = cells.map(readMetres);
  if (east === 0 && north === 0) return null;
  const isOnGrid =
    east > 0 && north > 0 && east <= GRID_EXTENT_M.east && north <= GRID_EXTENT_M.north;
  if (isOnGrid && Math.min(east, north) >= LEAST_GRID_M) return [east, north];
  const found = cells.map((cell) => JSON.stringify(cell ?? '')).join(' and ');
  return refuse(`${found} are not a National Grid easting and northing in metres`);
}

/** The postcodes in one CSV file. Titles and headings may come before them, and blank rows anywhere. */
export async function* readCodePointFile(path: string): AsyncGenerator<GridPostcode> {
  // Papa Parse, which the traffic feed needs for its speed, reads neither UTF-16 nor mixed line ends.
  const parser = parse({
    bom: true,
    delimiter: [',', ';', '\t', '|'],
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    trim: true,
    max_record_size: 64 * 1024,
  });
  // A failure to read the file reaches the loop below through the parser.
  pipeline(createReadStream(path), parser, () => undefined);
  let columns = PUBLISHED_COLUMNS;
  let row = 0;
  let titles = 0;
  let width: number | undefined;
  const refuse = (fault: string): never => {
    throw new ImportError(`${path}, row ${row}: ${fault}.`);
  };

  try {
    for await (const cells of parser as AsyncIterable<string[]>) {
      row++;
      const [typed = '', ...figures] = columns.map((column) => cells.at(column));
      const code = toNormalised(typed.replace(/\s/g, ''));
      if (code) {
        // An extra separator shifts the figures, and a download cut short may end inside one.
        width ??= cells.length;
        if (cells.length > width || cells.length < Math.min(width, Math.max(...columns) + 2)) {
          refuse(`it has ${cells.length} columns, and the rows above have ${width}`);
        }
        yield { code, position: readPosition(figures, refuse) };
        continue;
      }
      if (cells.every((cell) => cell.trim() === '')) continue;
      const named = columnsNamedIn(cells);
      const isData =
        width || ++titles > MOST_TITLE_ROWS || figures.every((cell) => readMetres(cell) > 0);
      if (named) columns = named;
      else if (isData) refuse(`${JSON.stringify(typed)} is not a postcode`);
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new ImportError(`${path} is not valid CSV. ${error.message}`)
      : error;
  }
}
