import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import fc from 'fast-check';

import { ImportError } from '../importError';
import { readCodePointFile } from './codePointFile';

const CSV = Buffer.from('"LE15 6AA",10,486000,308800,"E9"\n"M4 1AA",10,384000,398000,"E9"\n');
const directory = mkdtempSync(join(tmpdir(), 'wide-berth-postcodes-'));
afterAll(() => rmSync(directory, { recursive: true }));

it('reads a corrupted file as valid rows, or rejects it with an ImportError', () => {
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('",;\t\r\n 0.-')));
  const corruptedFile = fc
    .tuple(fc.noBias(fc.nat(CSV.length)), fc.nat(4), fc.array(byte, { maxLength: 6 }))
    .map(([offset, deleteCount, bytes]) => [...CSV].toSpliced(offset, deleteCount, ...bytes));
  const isValidRow = ({ code, position }) =>
    /^[A-Z\d]{2,4} \d[A-Z]{2}$/.test(code) && (position?.every(Number.isInteger) ?? true);

  const property = fc.asyncProperty(corruptedFile, (bytes) => {
    const path = join(directory, 'corrupted.csv');
    writeFileSync(path, Buffer.from(bytes));
    return Readable.from(readCodePointFile(path))
      .every(isValidRow)
      .catch((error) => error instanceof ImportError);
  });
  return fc.assert(property, { seed: 1, numRuns: 300 });
});
