import { type PlanNotice, routeHazards, type Vehicle } from '@wide-berth/core';
import { MIDWEEK_NOON_MS } from '@wide-berth/dev/support/samplePlan';

import type { Tags } from '../../src/import/osm/elements';
import { sketch, type SketchRoute, type TripOptions } from '../sketch';

export const PRIMARY = { highway: 'primary' };
export const LANE = { highway: 'unclassified' };
export const ONE_WAY = { highway: 'primary', oneway: 'yes' };

/** The way BMC, with M in mid-way, is the short cut from A to D. BEFC is the long way round. */
export const shortCutMap = (way: Tags, node: Tags = {}) =>
  sketch(
    `
    A-B--x--M-----C-D
      |           |
      |           |
      E-----------F`,
    {
      cellM: 100,
      ways: { AB: PRIMARY, BMC: { ...PRIMARY, ...way }, CD: PRIMARY, BEFC: PRIMARY },
      nodes: { M: node },
    },
  );

/** The same, with no way round. */
export const onlyWayMap = (way: Tags, node: Tags = {}) =>
  sketch(`A-B--x--M-----C-D`, {
    cellM: 100,
    ways: { AB: PRIMARY, BMC: { ...PRIMARY, ...way }, CD: PRIMARY },
    nodes: { M: node },
  });

/** Whether the first-ranked route takes the short cut. */
export async function takesShortCut(way: Tags, options: TripOptions, node?: Tags) {
  return (await shortCutMap(way, node)).route('A', 'D', options).ways.includes('BMC');
}

/** Whether any candidate does. */
export async function offersShortCut(way: Tags, options: TripOptions, node?: Tags) {
  const { candidates } = (await shortCutMap(way, node)).plan('A', 'D', options);
  return candidates.some(({ ways }) => ways.includes('BMC'));
}

export const hazardsOn = (route: SketchRoute, vehicle: Vehicle) =>
  routeHazards(route, vehicle, MIDWEEK_NOON_MS).map(({ kind }) => kind);

export const codesOf = ({ notices }: { notices: PlanNotice[] }) => notices.map(({ code }) => code);

export const waysOf = ({ candidates }: { candidates: SketchRoute[] }) =>
  candidates.map(({ ways }) => ways.join(' '));

export const refusal = (code: string) => expect.objectContaining({ name: 'PlanRefusal', code });
