import fc from 'fast-check';

import { parseFeed } from './parseFeed';
import { FeedError } from './trafficSource';

function rowsOf(text) {
  const { fromNodes, toNodes, kmh } = parseFeed(text);
  return [...kmh].map((speed, i) => [fromNodes[i], toNodes[i], speed]);
}

describe('a feed as people save it', () => {
  it.each([
    ['plain', '11,12345678901,42.5\n12,11,0\n'],
    ['no final newline', '11,12345678901,42.5\n12,11,0'],
    ['a header', 'from_osm_node,to_osm_node,km/h\n11,12345678901,42.5\n12,11,0\n'],
    ['an unfamiliar header', 'a,b,c\n11,12345678901,42.5\n12,11,0\n'],
    ['a byte-order mark', '\uFEFF11,12345678901,42.5\n12,11,0\n'],
    ['CRLF', '11,12345678901,42.5\r\n12,11,0\r\n'],
    ['CR', '11,12345678901,42.5\r12,11,0\r'],
    ['mixed line ends', 'from,to,speed\r\n11,12345678901,42.5,9\n12,11,0,9\r\n'],
    ['semicolons and decimal commas', 'from;to;speed\n11;12345678901;42,5\n12;11;0\n'],
    ['tabs', '11\t12345678901\t42.5\n12\t11\t0\n'],
    ['blank rows', '\n11,12345678901,42.5\n\n,,\n  \n12,11,0\n\n'],
    ['extra columns', '11,12345678901,42.5,7,"slow,\nroadworks"\n12,11,0,,closed\n'],
    ['quotes', '"11","12345678901","42.5"\n"12","11","0"\n'],
    ['spaces', ' 11 , 12345678901 , 42.5\n12, 11, 0 \n'],
    ['ids saved as decimals', '11.0,12345678901.0,42.5\n12.0,11.0,0.0\n'],
    ['ids grouped with commas', '11,"12,345,678,901",42.5\n12,11,0\n'],
    ['ids grouped with points', '11;12.345.678.901;42,5\n12;11;0\n'],
    ['ids grouped with spaces', '11;12 345 678 901;42,5\n12;11;0\n'],
    ['rows with no measurement', '1,2,NaN\n11,12345678901,42.5\n3,4,N/A\n12,11,0\n5,6,\n'],
    ['exact exponents', '1.1000000000000000e+01,1.2345678901000000e+10,4.25e+01\n12,11,0E0\n'],
    ['a title', 'Speeds, 7 January\n2027-01-07;;\nfrom;to;kph\n11;12345678901;42.5\n12;11;0\n'],
    ["Excel's separator line", 'sep=;\n11;12345678901;42.5\n12;11;0\n'],
    ['comments', '# hourly\n11,12345678901,42.5\n# more\n12,11,0\n'],
    ['an empty first column', ',11,12345678901,42.5\n,12,11,0\n'],
    ['an index column', ',from,to,speed\n0,11,12345678901,42.5\n1,12,11,0\n'],
    ['columns in another order', 'Speed,toNode,fromNode\n42.5,12345678901,11\n0,11,12\n'],
    ['two files joined', 'from,to,kmh\n11,12345678901,42.5\nfrom,to,kmh\n12,11,0\n'],
  ])('reads the same with %s', (_, text) => {
    expect(rowsOf(text)).toEqual([
      [11, 12345678901, 42.5],
      [12, 11, 0],
    ]);
  });

  it.each(['from,to,speed_mph', 'a,b,MPH'])('converts the speeds under %s', (header) => {
    expect(rowsOf(`${header}\n1,2,50\n`)[0][2]).toBeCloseTo(80.47, 1);
  });

  it('loses no row of a long quoted file', () => {
    const ids = Array.from({ length: 60_000 }, (_, i) => i);
    const { fromNodes } = parseFeed(ids.map((id) => `"${id}","7","30","a\nb"\r\n`).join(''));
    expect(fromNodes.join()).toBe(ids.join());
  });
});

describe('a broken feed', () => {
  it.each([
    ['', /no rows/],
    ['from,to,speed\n', /no rows/],
    ['<html><body>Sign in</body></html>', /no rows/],
    ['1,2,30\n3,4', /Line 2 .* incomplete/],
    ['1,2,30\n3,4,', /Line 2 .* incomplete/],
    ['1,2,30\n3,4\n5,6,30\n', /Line 2 .* incomplete/],
    ['1,2,30\n3,4,fast\n', /Line 2 .* speed "fast"/],
    ['1,2,-5\n', /Line 1 .* speed/],
    ['A1,4,30\n1,2,30\n', /Line 1 .* node id/],
    ['1,2,30\nA1,4,30\n', /Line 2 .* node id "A1"/],
    ['1.23457E+11,2,30\n', /Line 1 .* spreadsheet has rounded/],
    ['1,2,30,"cut\n3,4,30\n', /Line 1 .* quotation mark/],
    ['1,2,30\n\0\0\0\0', /Line 2/],
  ])('is refused whole, with the cause: %j', (text, cause) => {
    expect(() => parseFeed(text)).toThrow(cause);
  });

  it('never gives anything but sound rows or a plain refusal', () => {
    const pieces = fc.constantFrom(
      '1',
      '23',
      '0',
      '.',
      ',',
      ',',
      ';',
      '\n',
      '\r',
      '"',
      '-',
      'e',
      ' ',
    );
    const isSound = ([from, to, kmh]) => [from, to].every(Number.isSafeInteger) && kmh >= 0;
    fc.assert(
      fc.property(fc.array(pieces, { maxLength: 40 }), (noise) => {
        try {
          return rowsOf(`1,2,3${noise.join('')}`).every(isSound);
        } catch (error) {
          return error instanceof FeedError;
        }
      }),
      { seed: 7, numRuns: 2_000 },
    );
  });
});
