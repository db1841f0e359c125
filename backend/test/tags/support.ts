import { judgeRoad, rulerAt } from '@wide-berth/core';

import { readWay } from '../../src/import/tags';

export const MAP_DATE = '2026-03-04T00:00:00.000Z';

/** `a=1 | b=2` as tags. */
export const tagsOf = (text: string) =>
  Object.fromEntries(
    text
      .split(' | ')
      .filter(Boolean)
      .map((tag) => tag.split(/=(.*)/s, 2)),
  );

/** Points given as metres east and north of somewhere in Rutland. */
export const lineOf = (...points: number[][]) =>
  points.map(([east, north]) => rulerAt(52.6).offset([-0.7, 52.6], east, north));

/** Reads a lane that runs 200 m east unless told otherwise, with `node` on its second point. */
export function wayOf(
  tags: string,
  { node = '', nodes = ['', node], geometry = undefined, ...context } = {},
) {
  const line = geometry ?? lineOf(...[...nodes, ''].map((_, i) => [i * 100, 0]));
  return readWay(
    {
      id: 9_007_199_254_740,
      tags: { highway: 'unclassified', ...tagsOf(tags) },
      nodeIds: line.map((_, i) => i + 1),
      geometry: line,
      nodeTags: nodes.map((text) => (text ? tagsOf(text) : undefined)),
    },
    { nation: 'england', fetchedAt: MAP_DATE, ...context },
  );
}

export const roadOf = (tags: string, options = {}) => wayOf(tags, options).road;

export const isBarred = (road, vehicle, run?, when?) =>
  judgeRoad(road, vehicle, run, when)?.status === 'restricted';
