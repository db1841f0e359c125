import { distanceM, MAX_SEARCH_LENGTH, toLonLat } from '@wide-berth/core';
import fc from 'fast-check';

import { openDatabase } from '../../src';
import { at, AWKWARD_NAME } from './county';
import { useSearchSite } from './site';

const site = useSearchSite();

const nearAt = (east, north) => at(east, north).toReversed().join();
const shown = async (query, near?) =>
  (await site.search(query, near)).map(({ label, address }) => `${label} / ${address}`);

it('imports and searches without being a superuser', async () => {
  const database = openDatabase(site.databaseUrl);
  const { rows } = await database.pool.query('SHOW is_superuser').finally(database.close);
  expect(rows).toEqual([{ is_superuser: 'off' }]);
});

describe.each([
  [
    'Oakham / Rutland',
    ['Oakham', 'OAKHAM ', 'oa', 'oakh', 'okaham', 'oakam', 'oakham, rutland, uk'],
  ],
  ['Oakham / Rutland', ['oakham town centre', 'centre of oakham', 'Oakham, United Kingdom']],
  ['Rutland / Area, England', ['rutland']],
  ['The Co-operative Food / Oakham, Rutland', ['coop oakham', 'co-op oakham']],
  ['Loughborough / England', ['loughbrough', 'lougborogh', 'louhgbo']],
  [
    'Caerleon Road / Newport, England',
    ['carleon raod', 'caerleon rd', 'caerleonraod', 'caerleon r'],
  ],
  [
    "St Mary's / Church, near High Street, Oakham, Rutland",
    ['st marys', "Saint Mary's", 'St. Mary’s church', 'st mary'],
  ],
  ['Newport / England', ['casnewydd', 'new port']],
  ['Tŷ Coch / Near Newport, England', ['ty coch', 'tycoch', 'TŶ-COCH']],
  ['Steòrnabhagh / England', ['stornoway', 'steornabhagh']],
  [
    'High Street / Oakham, Rutland, LE15',
    [
      'high st oakham',
      'oakham high street',
      'street high oak',
      'highstreet oakham',
      'high street oakham leicestershire',
      'high st le15',
    ],
  ],
  ['High Street / Wing, near Oakham, Rutland', ['high st wing']],
  ['High Street / Newport, England', ['stryd fawr casnewydd', 'high street ty coch']],
  ['A48 / Newport, England', ['A48', 'a 48', 'a48 newport']],
  ['A1(M) / Oakham, Rutland', ['A1(M)', 'a1m']],
  ['M4 junction 25 / Newport, England', ['m4 j25', 'M4 junction 25', 'jct 25 m4']],
  [
    '12-14 High Street / Oakham, Rutland, LE15 6AH',
    [
      '12 high st oakham',
      'Flat 2, 14 High Street, Oakham',
      '12 LE15 6AH',
      '12 High Street, Oakham, Rutland LE15 6AH',
    ],
  ],
  ['7a High Street / Wing, near Oakham, Rutland', ['7A high street', 'high street 7a']],
  ['3 Mill Terrace / Oakham, Rutland, LE15 6ZP', ['3 mill terr']],
  ['Rose Cottage / High Street, Oakham, Rutland', ['rose cottage high street']],
  [
    'Tesco / Supermarket, near High Street, Oakham, Rutland',
    ['tesco oakham', 'tescos near oakham'],
  ],
  [
    'Wing Hall / Wing, near Oakham, Rutland',
    ['wing hall', 'wing hall campsite', 'wing hall camping'],
  ],
])('%s', (expected, queries) => {
  it.each(queries)('is first for "%s"', async (query) => {
    expect((await shown(query))[0]).toBe(expected);
  });
});

it('never substitutes another junction number', async () => {
  const labels = (await site.search('m4 junction 26')).map(({ label }) => label);
  expect(labels).not.toContain('M4 junction 25');
});

it('does not match "near me" against names', async () => {
  const results = await site.search('tesco near me', nearAt(0, 0));
  expect(results.map(({ label }) => label)).toEqual(['Tesco', 'Tesco']);
});

describe('namesakes', () => {
  it('gives one result a street and one a shop, however they are mapped', async () => {
    expect((await shown('high street')).filter((text) => text.startsWith('High'))).toHaveLength(3);
    expect(await shown('tesco')).toHaveLength(2);
  });

  it('tells streets apart by their neighbours where no settlement is mapped', async () => {
    expect((await shown('church lane')).sort()).toEqual([
      'Church Lane / Near Fore Street and the A30, England',
      'Church Lane / Near Quay Road, England',
    ]);
  });

  it('puts the larger first, unless the other is close by', async () => {
    const metresFrom = async (point, near?) =>
      distanceM(point, toLonLat((await site.search('newport', near))[0]));
    expect(await metresFrom(at(40_000, 0))).toBeLessThan(1);
    expect(await metresFrom(at(40_000, 0), '48.9,2.3')).toBeLessThan(1);
    expect(await metresFrom(at(0, 60_000), nearAt(0, 59_000))).toBeLessThan(1);
    expect((await shown('high street', nearAt(0, 2000)))[0]).toMatch(/\/ Oakham/);
  });

  it("offers the street, and not another village's house, for a number that is not mapped", async () => {
    expect((await site.search('7a high street oakham'))[0]).toMatchObject({
      label: 'High Street',
      approximate: true,
    });
  });
});

describe('kinds', () => {
  it.each([
    'campsite near oakham',
    'caravan sites in okham',
    'oakham campsites',
    'campsight oakham',
    'campsites in rutland',
    'rutland campsites',
    'nearest campsite to oakham',
    'camping near LE15 6AH',
  ])('lists the nearest first for "%s"', async (query) => {
    expect((await site.search(query)).slice(0, 4).map(({ label }) => label)).toEqual([
      'Ranksborough Park',
      'Wing Hall',
      'The Paddock',
      'Tredegar House',
    ]);
  });

  it('ranks the nearest of a kind above a loose name match', async () => {
    expect((await shown('wing car park'))[0]).toMatch(/^Car park \/ .*Wing/);
  });

  it('does not offer a car park where no lorry park is mapped', async () => {
    expect(await site.search('lorry park', nearAt(0, 0))).toEqual([]);
  });

  it('searches around a landmark', async () => {
    expect((await site.search('barnsdale gardens parking'))[0].label).toBe('Sykes Lane Car Park');
  });

  it('finds an unnamed lay-by', async () => {
    expect(await site.search('lay-by near oakham')).toMatchObject([
      { label: 'Lay-by', kind: 'parking' },
    ]);
  });

  it('does not take a name for a mistyped kind', async () => {
    expect((await site.search('fairfield', nearAt(21_000, 0)))[0].label).toBe('Fairfield');
  });

  it('finds even unnamed ones around the driver', async () => {
    expect(await site.search('petrol near me', nearAt(30_000, 0))).toMatchObject([
      { label: 'Petrol station', kind: 'fuel' },
    ]);
  });
});

it.each([
  ['its mapped entrance', 'wing hall', at(2400, -5900)],
  ['where its public drive goes in', 'paddock', at(5300, -5600)],
])('leads to a campsite by %s', async (_, query, entrance) => {
  const [first] = await site.search(query);
  expect(first.kind).toBe('campsite');
  expect(distanceM(toLonLat(first), entrance)).toBeLessThan(2);
});

describe('pasted positions', () => {
  it.each([
    '52.6705, -0.7275',
    '(52.6705 −0.7275)',
    '-0.7275,52.6705',
    '52.6705° N, 0.7275° W',
    `52°40'13.8"N 0°43'39.0"W`,
    'N52 40.23 W000 43.65',
    'lat: 52.6705 lng: -0.7275',
    '52,6705; -0,7275',
    'geo:52.6705,-0.7275',
    'https://maps.example/place/@52.1,-0.1,17z/data=!3d52.6705!4d-0.7275',
    'https://maps.example/#map=17/52.6705/-0.7275',
    'SK 861 088',
    'sk8614508848',
  ])('reads %s', async (query) => {
    const results = await site.search(query);
    expect(results).toMatchObject([{ kind: 'coordinates', address: 'Oakham, Rutland' }]);
    expect(distanceM(toLonLat(results[0]), [-0.7275, 52.6705])).toBeLessThan(10);
  });

  it.each(['53.35, -6.26', '999.9, 999.9'])('refuses %s as outside the UK', async (q) => {
    expect((await site.get({ q }).expect(422)).body.code).toBe('outside_uk');
  });
});

describe('awkward text', () => {
  it("keeps a mapper's punctuation, and finds the place by it", async () => {
    expect((await site.search(AWKWARD_NAME))[0].label).toBe(AWKWARD_NAME);
  });

  it.each([
    `'oakham'`,
    '"oakham"',
    '%oakham%',
    'oakham\\',
    '\0oakham',
    '🚐 oakham',
    '!oakham:* |',
    '(oakham <-> ',
    "oakham'); --",
  ])('treats %j as text', async (query) =>
    expect((await shown(query))[0]).toBe('Oakham / Rutland'),
  );

  it.each(['%', '_', '\\', '\0', '🚐', ':*', `''`, '東京'])(
    'finds nothing for %j',
    async (query) => {
      expect(await site.search(query)).toEqual([]);
    },
  );

  it('answers any text with at most ten results', async () => {
    const word = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 6 }),
      fc.constantFrom(...'high st 12 le15 6ah near the campsite a48 ﷺ 𠀀𠀁𠀂'.split(' ')),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(word, { maxLength: 14, size: 'max' }), async (words) => {
        expect((await site.search(`.${words.join(' ')}`)).length).toBeLessThanOrEqual(10);
      }),
      { seed: 20_270_107, numRuns: 150 },
    );
  });

  it.each([
    '',
    'q=',
    'q=%20',
    'q=a&q=b',
    `q=${'a'.repeat(MAX_SEARCH_LENGTH + 1)}`,
    'q=wing&near=here',
    'q=wing&near=95,0',
  ])('refuses query %# with a 400', (query) => site.get(query).expect(400));
});
