import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import reference from '@maplibre/maplibre-gl-style-spec/src/reference/v8.json';
import { GLYPH_RANGE_STARTS, ROAD_STATUSES } from '@wide-berth/core';

import { mapStyle } from '.';
import sprite from '../../../assets/map/sprite.json';
import { OverlayStore } from '../overlays/OverlayStore';
import { OVERLAY_SOURCE_IDS } from '../overlays/sources';
import { TAPPABLE_LAYERS } from '../overlays/taps';
import { wholeStyle } from './wholeStyle';

const browserSpec = createRequire(require.resolve('maplibre-gl/package.json'))(
  '@maplibre/maplibre-gl-style-spec',
);

const ADDRESSES = {
  backendUrl: 'https://backend.example',
  assetsUrl: 'file:///map',
  archiveTilesUrl: (name) => `pmtiles://file:///regions/${name}`,
};

const stringsIn = (value) => [value].flat(Infinity).filter((part) => typeof part === 'string');

describe.each(['light', 'dark'] as const)('the %s style', (scheme) => {
  const style = wholeStyle(
    mapStyle(scheme, [{ fileName: 'rutland', bbox: [-0.9, 52.5, -0.4, 52.8] }], ADDRESSES),
    new OverlayStore(),
  );
  const ids = style.layers.map(({ id }) => id);

  it('is valid for the phone and the browser', () => {
    expect(validateStyleMin(style)).toEqual([]);
    expect(browserSpec.validateStyleMin(style)).toEqual([]);
  });

  it('uses only what the specification lists as working on Android and iOS', () => {
    const used = style.layers.flatMap((layer) =>
      ['layout', 'paint'].flatMap((group) =>
        Object.entries(layer[group] ?? {}).map(([name, value]) => {
          const byData = stringsIn(value).some((word) => word === 'get' || word === 'has');
          const support = reference[`${group}_${layer.type}`][name]['sdk-support'];
          return { name, ...support[byData ? 'data-driven styling' : 'basic functionality'] };
        }),
      ),
    );
    expect(used.length).toBeGreaterThan(100);
    expect(used.filter(({ android, ios }) => !/^\d/.test(android) || !/^\d/.test(ios))).toEqual([]);
  });

  it('needs only glyphs and icons that ship in the app', () => {
    const fonts = style.layers.flatMap(({ layout }) =>
      layout?.['text-field'] ? [layout['text-font']] : [],
    );
    const ranges = fonts.flatMap((font) =>
      GLYPH_RANGE_STARTS.map((start) => `${font}-${start}-${start + 255}.pbf`),
    );
    expect(readdirSync(join(__dirname, '../../../assets/map'))).toEqual(
      expect.arrayContaining(ranges),
    );

    const icons = style.layers
      .flatMap(({ layout, paint }) => stringsIn([layout?.['icon-image'], paint?.['line-pattern']]))
      .filter((word) => /\w-\w/.test(word));
    expect(icons).toContain(`hatch-${scheme}`);
    expect(Object.keys(sprite)).toEqual(expect.arrayContaining(icons));
  });

  it('draws a region over the backend, statuses over both, and names over those', () => {
    const order = [
      'sea@isles',
      'bridge@live',
      'sea@kept:rutland',
      'bridge@kept:rutland',
      'roads-clear',
      'route-line',
      'flagged-narrow',
      'town@live',
      'signs-breached',
    ];
    expect(ids.filter((id) => order.includes(id))).toEqual(order);
  });

  it('has a layer for every overlay, every status and all that can be tapped', () => {
    expect(style.layers.map(({ source }) => source)).toEqual(
      expect.arrayContaining(OVERLAY_SOURCE_IDS),
    );
    expect(ids).toEqual(
      expect.arrayContaining([
        ...TAPPABLE_LAYERS,
        ...ROAD_STATUSES.map((status) => `roads-${status}`),
      ]),
    );
  });
});
