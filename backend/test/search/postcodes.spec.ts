import { distanceM, toLonLat } from '@wide-berth/core';

import { importPostcodes } from '../../src';
import { fromNationalGrid } from '../../src/search/gazetteer';
import { useSearchSite } from './site';

// Made-up positions, in Code-Point Open's layout.
const CSV = `"LE15 6AA",10,486000,308800,"E92000001"
"LE15 6AH",10,486400,308900,"E92000001"
"LE15 7XX",90,0,0,"E92000001"
"LE1 5AA",10,459000,304000,"E92000001"
"M4 1AA",10,384000,398000,"E92000001"
"W1B 4BS",10,529000,181000,"E92000001"
`;

const site = useSearchSite();
const labels = async (query) => (await site.search(query)).map(({ label }) => label);

// Ordnance Survey's published test points TP01, TP09, TP13, TP17, TP27, TP31 and TP40.
it.each([
  [91492.146, 11318.804, 49.92226394, -6.29977752],
  [530624.974, 178388.464, 51.48936565, -0.11992557],
  [474335.969, 262047.755, 52.25160951, -0.91248957],
  [247958.971, 393492.909, 53.41628516, -4.2891807],
  [319188.434, 670947.534, 55.92478266, -3.29479219],
  [9587.909, 899448.996, 57.81351838, -8.57854456],
  [395999.668, 1138728.951, 60.13308092, -2.07382823],
])('puts grid point %d, %d within 5 m of its surveyed position', (east, north, lat, lon) => {
  expect(distanceM(fromNationalGrid(east, north), [lon, lat])).toBeLessThan(5);
});

it("serves the map's own postcodes, with or without the published ones", async () => {
  expect(await labels('le15 6zp')).toEqual(['LE15 6ZP']);
  await site.importPostcodes(CSV);
  expect(await labels('le15 6zp')).toEqual(['LE15 6ZP']);
});

describe('once imported', () => {
  beforeAll(() => site.importPostcodes(CSV));

  it.each([
    ['le156aa', ['LE15 6AA']],
    [' LE15  6AA', ['LE15 6AA']],
    ['le 15 6 aa', ['LE15 6AA']],
    ['LEI5 6AA', ['LE15 6AA']],
    ['W1B4BS', ['W1B 4BS']],
    ['NP2O 4AX', ['NP20 4AX']],
    ['le15aa', ['LE1 5AA']],
    ['le15', ['LE15']],
    ['le1 5', ['LE1 5', 'LE1 5AA']],
    ['le156a', ['LE15 6AA', 'LE15 6AH']],
    ['Nowhere Farm, W1B 4BS', ['W1B 4BS']],
    ['ZZ9 9ZZ', []],
  ])('answers "%s" with %j', async (query, expected) =>
    expect(await labels(query)).toEqual(expected),
  );

  it("prefers the published position to the map's", async () => {
    const [result] = await site.search('LE15 6AH');
    expect(result).toMatchObject({ kind: 'postcode', address: 'Oakham, Rutland' });
    expect(result.approximate).toBeUndefined();
    expect(distanceM(toLonLat(result), fromNationalGrid(486400, 308900))).toBeLessThan(1);
  });

  it.each(['LE15 6AB', 'LE15 7XX'])('gives only the district for %s', async (query) => {
    expect(await site.search(query)).toMatchObject([{ label: 'LE15', approximate: true }]);
  });

  it('puts the M4 before the district of that name', async () => {
    expect((await site.search('M4')).slice(0, 2)).toMatchObject([
      { label: 'M4', kind: 'road' },
      { label: 'M4', kind: 'postcode' },
    ]);
  });

  it('keeps them through a new map import', async () => {
    await site.importMap();
    expect(await labels('W1B 4BS')).toEqual(['W1B 4BS']);
  });

  it.each([
    ['a header', `Postcode,Positional_quality_indicator,Eastings,Northings,Country_code\n${CSV}`],
    [
      'a title and blank rows',
      `Code-Point Open; October\n\nPC,PQ,EA,NO,CY\n,,,,\n${CSV.replaceAll('\n', '\n\n')}`,
    ],
    ['a byte-order mark and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
    ['UTF-16', Buffer.from(`\uFEFF${CSV}`, 'utf16le')],
    ['semicolons', CSV.replaceAll(',', ';')],
    ['grouped thousands', CSV.replace(/,(\d{3})(\d{3})/g, ',"$1,$2"')],
    ['tabs and no quotes', CSV.replaceAll(',', '\t').replaceAll('"', '')],
    ['old fixed-width postcodes', CSV.replace('LE15 6AA', 'LE156AA').replace('M4 ', 'M4  ')],
    [
      'other columns',
      `northing,easting,postcode\n${CSV.replace(/(.*),\d+,(\d+),(\d+),.*/g, '$3,$2,$1')}`,
    ],
    ['every row twice', CSV + CSV.replace(/.*7XX.*\n/, '')],
  ])('reads a file with %s like the original', async (_, csv) => {
    const before = await site.search('LE15 6');
    expect(await site.importPostcodes(csv)).toEqual({ imported: 5, withoutPosition: 1 });
    expect(await site.search('LE15 6')).toEqual(before);
  });

  it.each([
    ['degrees', 'LE15 6AA,10,52.67,-0.73', /row 1: "52.67" and "-0.73" are not a National Grid/],
    ['a row cut short', `${CSV}"W1B 4BT",10,529000,18100`, /row 7: it has 4 columns/],
    ['a quote left open', `${CSV}"W1B`, /le\.csv is not valid CSV/],
    ['a damaged postcode', CSV.replace('M4 1AA', 'M4 1A'), /row 5: "M4 1A" is not a postcode/],
    [
      'a damaged first postcode',
      CSV.replace('LE15 6AA', 'LE15 6A'),
      /row 1: "LE15 6A" is not a postcode/,
    ],
    ['no postcode column', '10,486000,308800,E92\n'.repeat(20), /"10" is not a postcode/],
    ['no postcodes', 'name,age\nAnn,40\n', /No CSV file in .* has rows of postcode/],
  ])('names the fault in a file with %s, and keeps what it had', async (_, csv, message) => {
    await expect(site.importPostcodes(csv)).rejects.toThrow(message);
    expect(await labels('W1B 4BS')).toEqual(['W1B 4BS']);
  });

  it('asks for the folder when given a file', async () => {
    await expect(importPostcodes(site.databaseUrl, __filename)).rejects.toThrow(
      /unpacked Code-Point Open folder/,
    );
  });
});
