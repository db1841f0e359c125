import { rulerAt } from '@wide-berth/core';

import { tagsOf } from '../tags/support';

/** Metres east and north of Oakham. */
export const at = (east: number, north: number) =>
  rulerAt(52.67).offset([-0.73, 52.67], east, north);

export const AWKWARD_NAME = `O'Neill's "100%" \\ Café & Bar_; DROP TABLE place`;

/** A made-up county with real names on it. */
export function county() {
  const nodes = [];
  const ways = [];
  const node = (east, north, tags = '') => {
    const [lon, lat] = at(east, north);
    return nodes.push({ id: nodes.length + 1, lon, lat, tags: tagsOf(tags) });
  };
  const way = (tags, ...nodeIds) => ways.push({ id: ways.length + 1, nodeIds, tags: tagsOf(tags) });
  const street = (east, north, tags) =>
    way(`highway=residential | ${tags}`, node(east, north), node(east + 200, north));
  const square = (west, south, side, tags) => {
    const corner = node(west, south);
    return way(
      tags,
      corner,
      node(west + side, south),
      node(west + side, south + side),
      node(west, south + side),
      corner,
    );
  };

  node(0, 0, 'place=town | name=Oakham | population=11000');
  node(3000, -5000, 'place=village | name=Wing');
  node(40_000, 0, 'place=city | name=Newport | name:cy=Casnewydd');
  node(0, 60_000, 'place=village | name=Newport');
  node(44_000, 7000, 'place=hamlet | name=Tŷ Coch');
  node(0, 80_000, 'place=town | name=Steòrnabhagh | name:en=Stornoway');
  node(20_000, 9000, 'place=hamlet | name=Fairfield');
  node(21_000, 0, 'aeroway=aerodrome | name=Cottesmore');
  node(-30_000, 0, 'place=town | name=Loughborough');

  street(0, 100, 'name=High Street');
  street(200, 100, 'name=High Street');
  street(450, 100, 'name=High Street | highway=pedestrian');
  street(3000, -4900, 'name=High Street');
  street(40_000, 100, 'name=High Street | name:cy=Stryd Fawr');
  street(40_000, 600, 'name=Caerleon Road');
  street(40_000, 900, 'name=Carlton Road');
  street(3000, -4700, 'name=Oakham Road');
  street(0, 900, 'name=Meadow Way');
  street(41_000, -500, 'highway=primary | ref=A48');
  street(0, -1000, 'highway=motorway | ref=A1(M)');
  way(
    'highway=motorway | ref=M4',
    node(40_000, 2000),
    node(41_000, 2000, 'highway=motorway_junction | ref=25'),
  );
  node(50, 120, 'addr:housenumber=12-14 | addr:street=High Street | addr:postcode=LE15 6AH');
  node(90, 120, 'addr:housename=Rose Cottage | addr:street=High Street');
  node(3050, -4880, 'addr:housenumber=12 | addr:street=High Street');
  node(3090, -4880, 'addr:housenumber=7a | addr:street=High Street');
  node(-200, 300, 'addr:housenumber=3 | addr:street=Mill Terrace | addr:postcode=le156zp');
  node(100, 300, `amenity=place_of_worship | religion=christian | name=St Mary's`);
  node(150, 130, `amenity=cafe | name=${AWKWARD_NAME}`);
  node(300, 130, 'shop=supermarket | name=Tesco');
  square(280, 110, 40, 'building=retail | name=Tesco');
  node(40_100, 130, 'shop=supermarket | name=Tesco');
  node(39_000, 0, 'amenity=fuel | addr:postcode=NP20 4AX');
  node(-600, -400, 'shop=convenience | name=The Co-operative Food');
  node(3100, -5050, 'shop=convenience | name=Co-op Food');
  node(3050, -5050, 'amenity=toilets | name=Wing Town Centre');
  node(3020, -5020, 'amenity=parking');
  node(1500, -3000, 'amenity=parking | name=Sykes Lane Car Park');
  node(1400, -2900, 'tourism=attraction | name=Barnsdale Gardens');
  node(0, 2500, 'highway=rest_area');
  node(1000, 1000, 'tourism=camp_site | name=Ranksborough Park');
  node(40_000, 5000, 'tourism=caravan_site | name=Tredegar House');

  // Its gate is on the east side, and a lane passes closer to its middle on the west.
  square(2000, -6000, 400, 'tourism=camp_site | name=Wing Hall');
  way('highway=unclassified', node(1990, -6200), node(1990, -5400));
  way('highway=service', node(2600, -5900), node(2400, -5900, 'entrance=main'), node(2300, -5900));
  way('highway=service', node(2200, -6100), node(2200, -5950));
  square(5000, -6000, 400, 'tourism=caravan_site | name=The Paddock');
  way('highway=service | access=private', node(4900, -5800), node(5100, -5800));
  way('highway=service', node(5300, -5500), node(5300, -5700));

  // Far from any settlement, as everything is in an extract of roads alone.
  street(-60_000, -60_000, 'name=Church Lane');
  street(-60_000, -59_900, 'highway=primary | name=Fore Street | ref=A30');
  street(-70_000, -60_000, 'name=Church Lane');
  street(-70_000, -59_900, 'name=Quay Road');

  const members = [{ type: 'way', ref: square(-10_000, -10_000, 20_000, ''), role: 'outer' }];
  const tags = tagsOf('type=boundary | boundary=administrative | admin_level=6 | name=Rutland');
  return { nodes, ways, relations: [{ id: 1, members, tags }] };
}
