import { toLonLat } from '@wide-berth/core';

import { copyRows, type CopyRows, type CopyValue } from '../../database';
import { nameKeyOf, roundDegrees } from '../../search/gazetteer';
import { isInUk } from '../../uk';
import type { FeatureSink, SinkContext, SinkFinish } from '../sink';
import { addressPlaces, createCountyPlace } from './addresses';
import { PlaceCollector } from './collector';
import { RankedPlaces } from './rankedPlaces';
import { COLUMNS, createPlaceTables, indexPlaceTables } from './schema';
import type { StreetPart } from './streets';

/** `12-14` and `12;14` answer to either number. */
function houseRows(
  streetId: number,
  { houseNumber = '', postcode, point }: StreetPart,
): CopyValue[][] {
  const numbers = new Set(
    houseNumber
      .split(/[-–;,/&]/)
      .map(nameKeyOf)
      .filter(Boolean),
  );
  return [...numbers].map((number) => [
    streetId,
    number,
    houseNumber,
    postcode,
    ...point.map(roundDegrees),
  ]);
}

async function writePlaces(
  collected: PlaceCollector,
  context: SinkContext,
  { onProgress }: SinkFinish,
): Promise<Record<string, number>> {
  const { settlements, counties, numberedRoads, streets, districts, postcodes } = collected;
  const copy = (table: keyof typeof COLUMNS, rows: CopyRows): Promise<number> =>
    copyRows(context.database, { schema: context.schema, table, columns: COLUMNS[table] }, rows);
  const progressBetween = (from: number, to: number) => (share: number) =>
    onProgress(from + share * (to - from));
  let lastId = 0;
  await createPlaceTables(context);

  function* numberStreets(): Generator<CopyValue[]> {
    for (const { draft, houses } of streets.joined()) {
      const id = ++lastId;
      districts.addPlace({ ...draft, id });
      for (const house of houses) yield* houseRows(id, house);
    }
  }
  const addresses = await copy('house', numberStreets());

  function* placeSettlements(): Generator<CopyValue[]> {
    for (const settlement of settlements.all) {
      const { name, names, rank, reachM, importance } = settlement;
      const point = toLonLat(settlement);
      districts.addPlace({ label: name, names, kind: 'settlement', importance, point });
      yield [name, rank, reachM, importance, counties.at(point)[0]?.name, ...point];
    }
  }
  await copy('settlement', placeSettlements());
  for (const draft of numberedRoads.drafts(settlements)) districts.addPlace(draft);

  const ranked = new RankedPlaces(context.scratchDir);
  for (const district of districts.each(progressBetween(0.2, 0.6))) {
    for (const place of addressPlaces(district, collected)) {
      if (isInUk(toLonLat(place))) ranked.add({ ...place, id: place.id ?? ++lastId });
    }
  }
  for (const county of counties.locateAll(settlements.all)) {
    if (isInUk(county.point)) ranked.add({ ...createCountyPlace(county), id: ++lastId });
  }
  const places = await copy('place', ranked.rows(progressBetween(0.6, 0.8)));
  await copy('vocabulary', [ranked.vocabulary()]);
  await copy('mapped_postcode', postcodes.rows());
  await indexPlaceTables(context);
  return { places, 'house numbers': addresses };
}

/** Builds a map's search index. */
export function createPlacesSink(context: SinkContext): FeatureSink {
  const collector = new PlaceCollector(context.scratchDir);
  return {
    wants: (tags, element) => collector.wants(tags, element),
    add: (feature) => collector.add(feature),
    finish: (details) => writePlaces(collector, context, details),
  };
}
