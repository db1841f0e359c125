import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { roadOf, wayOf } from '../../../test/tags/support';

const ROWS = readFileSync(join(process.env.REAL_DATA_DIR, 'maps', 'tag-values.tsv'), 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => line.split('\t', 2));

const UNREADABLE = { 'maxheight=below_default': 'low', [`maxwidth:hgv=40'0"`]: 'unreadable' };

/** Tags that rightly change nothing for our vehicles. */
const SILENT = [
  /^maxheight=(default|none)$/,
  /:signed=no$/,
  /bus(=|$)/,
  /^(hgv=designated|lane_markings=yes|passing_places=no|lanes=(0|21))$/,
  /^incline=(up|down|yes|-?(\d|1[01])%)$/i,
  /^maxspeed=(\d+|signals)$/,
  /^maxspeed:(type(:advisory)?=sign$|variable=|signals=|conditional=20 mph @ flashing|advisory:forward=)/,
];

/** A second, plainer reading, good enough for the spellings in the file. */
function figureIn(text: string) {
  const [, feet, inches] = /^(\d+) ?(?:'|ft) ?(\d*)/.exec(text) ?? [];
  return expect.closeTo(
    feet ? feet * 0.3048 + inches * 0.0254 : parseFloat(text.replace(',', '.')),
    2.9,
  );
}

const impliedSpeed = (type: string) =>
  Number(/zone(\d+)/.exec(type)?.[1]) ||
  (/WLS/.test(type) && 20) ||
  (/restricted/.test(type) && 30) ||
  (/dual|motorway/.test(type) ? 70 : 60);

/** The first pattern that fits a tag says what its road must hold. */
const EXPECTED: [RegExp, (value: string, key: string) => object][] = [
  [
    /^max(height|width|weight|length)/,
    (value, key) => ({
      limits: [
        {
          dimension: /^max(height|width|weight|length)/.exec(key)[1],
          value: figureIn(value),
          signed: value,
        },
      ],
    }),
  ],
  [/^(width=narrow|narrow=yes)/, () => ({ singleTrack: 'marked_narrow', widthM: null })],
  [/^width=/, (value) => ({ widthM: figureIn(value) })],
  [/^est_width=/, (value) => ({ estWidthM: figureIn(value), widthM: null })],
  [/^lanes=/, (value) => ({ lanes: figureIn(value) })],
  [/^lane_markings=no/, () => ({ unmarked: true })],
  [/^passing_places=/, () => ({ singleTrack: 'passing_places' })],
  [/^ford=/, () => ({ features: [{ kind: 'ford' }] })],
  [
    /^incline=.*%/,
    (value) => ({ features: [{ kind: 'steep', percent: Math.abs(parseInt(value)) }] }),
  ],
  [/^incline=(steep|7°)/, () => ({ features: [{ kind: 'steep' }] })],
  [
    /=(discouraged|unsuitable)$/,
    (_, key) => ({ features: [{ kind: 'advisory', appliesTo: key.replace(/s$|_.*/, '') }] }),
  ],
  [
    /^hgv:conditional=/,
    () => ({
      bans: [{ appliesTo: 'hgv', overWeightT: 7.5, hours: expect.arrayContaining([[1320, 1860]]) }],
    }),
  ],
  [
    /^hgv=(destination|delivery|access)/,
    () => ({ bans: [{ appliesTo: 'hgv', exceptAccess: true }] }),
  ],
  [/=no$/, (_, key) => ({ bans: [{ appliesTo: key.replace(/s$/, '') }] })],
  [/^maxspeed=/, (value) => ({ speedLimitMph: figureIn(value) })],
  [/^maxspeed:hgv=/, (value) => ({ hgvSpeedLimitMph: figureIn(value) })],
  [/^maxspeed:type=/, (value) => ({ speedLimitMph: impliedSpeed(value) })],
  [/^maxspeed:enforcement=/, () => ({ averageSpeedZone: true })],
];

it.each(ROWS)('reads %s=%s', (key, value) => {
  const tag = `${key}=${value}`;
  const family = key.split(':')[0];
  if (SILENT.some((pattern) => pattern.test(tag))) {
    expect(wayOf(tag)).toEqual(wayOf(''));
  } else if (tag in UNREADABLE) {
    expect(roadOf(tag).limits).toMatchObject([
      { value: null, doubt: UNREADABLE[tag], signed: value },
    ]);
  } else if (/^max(?!speed).*:(conditional|destination|except)$/.test(key)) {
    expect(roadOf(`${family}=3 | ${tag}`).limits[0]).toMatchObject({
      value: 3,
      exceptAccess: true,
    });
  } else if (/^maxspeed:(advis|practical)/.test(key)) {
    expect(wayOf(tag).practicalSpeedMph).toBe(parseInt(value));
  } else if (key === 'maxspeed:forward') {
    expect(roadOf(`maxspeed=60 mph | ${tag}`).speedLimitMph).toBe(parseInt(value));
  } else {
    expect(roadOf(tag)).toMatchObject(
      EXPECTED.find(([pattern]) => pattern.test(tag))[1](value, key),
    );
  }
});
