import { join } from 'node:path';

import { useSearchSite } from './site';

const site = useSearchSite(
  ['rutland-2022', 'newport-2023', 'west-cornwall-2022-roads'].map((name) =>
    join(process.env.REAL_DATA_DIR, 'maps', `${name}.osm.pbf`),
  ),
);

it.each([
  ['carleon raod', /^Caerleon Road \/ .*Newport/],
  ['st marys', /^St\.? Mary's \//],
  ["Saint Mary's", /^St\.? Mary's \//],
  ['casnewydd', /^Newport \//],
  ['tŷ coch', /^Ty Coch/],
  ['A48', /^A48 \//],
  ['M4', /^M4 \//],
  ['m4 j28', /^M4 junction 28 \//],
  ['high st oakham', /^High Street \/ Oakham, Rutland/],
  ['12 caerleon road', /^12 Caerleon Road \/ .*NP19 7BU/],
  ['wing hall campsite', /^Wing Hall Camping & Caravan Site \/ .*Wing.*Rutland/],
  ['oakham town centre', /^Oakham \/ Rutland/],
  ['coop oakham', /^The Co-operative Food \/ .*Oakham/],
  ['whitwell car park', /^Car park \/ .*Whitwell/],
  ['rutland', /^Rutland \/ Area/],
  ['le158ry', /^LE15 8RY \/ Wing/],
])('finds "%s"', async (query, expected) => {
  const [{ label, address }] = await site.search(query);
  expect(`${label} / ${address}`).toMatch(expected);
});

it('lists only campsites for "campsite near oakham"', async () => {
  const results = await site.search('campsite near oakham');
  expect(results.length).toBeGreaterThan(5);
  expect(new Set(results.map(({ kind }) => kind))).toEqual(new Set(['campsite']));
});

it.each(['church lane', 'main street', 'fore street'])(
  'gives every %s its own address in words',
  async (query) => {
    const addresses = (await site.search(query)).map(({ address }) => address.replace(/ \(.*/, ''));
    expect(new Set(addresses).size).toBe(10);
  },
);
