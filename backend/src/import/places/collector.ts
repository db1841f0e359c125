import { boundsOf, type LonLat } from '@wide-berth/core';

import type { ElementType, Tags } from '../osm/elements';
import { areasOfPostcode, Centres } from '../postcodes/centres';
import type { OsmFeature } from '../sink';
import { isRoad, readRoadNumbers } from '../tags';
import { Counties, isCounty } from './counties';
import { Districts } from './districts';
import { isPrivate, readGatewayRole } from './entrances';
import { isNumberedJunction, NumberedRoads } from './numberedRoads';
import {
  readAddressStreet,
  readDestination,
  readNames,
  readPostalPlaces,
  readPostcode,
} from './placeTags';
import { isSettlement, Settlements } from './settlements';
import { mainLineOf, middleOf, midpointOf, spanM, thinned } from './shapes';
import { Streets } from './streets';

const STREET_IMPORTANCE = new Map<string | undefined, number>([
  ['trunk', 38],
  ['primary', 38],
  ['secondary', 36],
  ['tertiary', 34],
  ['service', 26],
  ['track', 20],
]);
const ORDINARY_STREET = 31;
const STREET_OF_HOUSES_ONLY = 22;
const FRONTAGE_SPACING_M = 80;
/** Anything smaller is found well enough from its middle. */
const SITE_SPAN_M = 60;

const isStreet = (tags: Tags): boolean =>
  tags.highway !== undefined &&
  (tags.highway === 'pedestrian' || tags.highway === 'track' || isRoad(tags));

/** Files each map feature under what search needs it for. */
export class PlaceCollector {
  readonly settlements = new Settlements();
  readonly counties = new Counties();
  readonly numberedRoads = new NumberedRoads();
  readonly postcodes = new Centres();
  readonly streets: Streets;
  readonly districts: Districts;

  constructor(scratchDir: string) {
    this.streets = new Streets(scratchDir);
    this.districts = new Districts(scratchDir);
  }

  wants(tags: Tags, element: ElementType): boolean {
    if (element === 'way' && isStreet(tags)) return true;
    if (element === 'node' && (readGatewayRole(tags) || isNumberedJunction(tags))) return true;
    return (
      (tags['addr:housenumber'] ?? tags['addr:postcode'] ?? tags.postal_code) !== undefined ||
      isCounty(tags) ||
      readDestination(tags) !== null
    );
  }

  add(feature: OsmFeature): void {
    const { tags, element, geometry } = feature;
    const point = middleOf(feature);
    const postcode = readPostcode(tags);
    if (postcode) this.postcodes.add([postcode, ...areasOfPostcode(postcode)], point);
    if (element === 'way' && isStreet(tags))
      return this.addRoad(tags, mainLineOf(geometry), postcode);

    if (element === 'node') {
      if (isNumberedJunction(tags)) return this.numberedRoads.addJunctionNode(point, tags);
      const role = readGatewayRole(tags);
      const gateway = role && { point, role, isPrivate: isPrivate(tags) };
      if (gateway) this.districts.addSurroundings({ gateway }, [point]);
    }
    this.addHouse(tags, point, postcode);
    if (isCounty(tags)) this.counties.add(feature);
    if (isSettlement(tags)) this.settlements.add(feature);
    else this.addDestination(feature, point);
  }

  private addRoad(tags: Tags, line: LonLat[], postcode?: string): void {
    const names = readNames(tags);
    const numbers = tags.highway?.endsWith('_link') ? [] : readRoadNumbers(tags.ref);
    for (const number of numbers) this.numberedRoads.addWay(number, line);
    if (names.length > 0) {
      this.streets.add({
        names,
        point: midpointOf(line),
        box: boundsOf(line),
        importance: STREET_IMPORTANCE.get(tags.highway) ?? ORDINARY_STREET,
        postcode,
        postalPlaces: readPostalPlaces(tags),
      });
    }
    const isKnown = names.length + numbers.length > 0;
    if (isKnown && tags.highway !== 'motorway') {
      const frontage = {
        name: names[0],
        ref: numbers[0],
        points: thinned(line, FRONTAGE_SPACING_M),
      };
      this.districts.addSurroundings({ frontage }, line);
    }
    if (tags.highway === 'service' || (!isKnown && isRoad(tags))) {
      this.districts.addSurroundings({ drive: { line, isPrivate: isPrivate(tags) } }, line);
    }
  }

  private addHouse(tags: Tags, point: LonLat, postcode?: string): void {
    const houseNumber = tags['addr:housenumber'];
    const street = readAddressStreet(tags);
    if (!houseNumber || !street) return;
    this.streets.add({
      names: [street],
      point,
      importance: STREET_OF_HOUSES_ONLY,
      postcode,
      postalPlaces: readPostalPlaces(tags),
      houseNumber,
    });
  }

  private addDestination({ tags, geometry, closed }: OsmFeature, point: LonLat): void {
    const destination = readDestination(tags);
    if (!destination) return;
    const edge = mainLineOf(geometry);
    const isSite = closed && !tags.place && !tags.boundary && spanM(edge) >= SITE_SPAN_M;
    this.districts.addPlace({ ...destination, point, outline: isSite ? edge : undefined });
  }
}
