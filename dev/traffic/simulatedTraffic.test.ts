import { graphFromElements } from '@wide-berth/backend';
import { buildTrafficSnapshot, openGraph, Planner } from '@wide-berth/router';

import { smallMap, tripAcross } from '../../backend/test/server/smallMap';
import { SimulatedTraffic } from './simulatedTraffic';

it('gives every route a traffic time, with delays that hold for five minutes and then move', async () => {
  const sections = await graphFromElements(smallMap());
  const graph = openGraph(sections);
  const delaysAt = async (minute) => {
    const { speeds } = await new SimulatedTraffic(() => minute * 60_000).read(sections);
    const traffic = buildTrafficSnapshot(graph, speeds);
    const json = new Planner(graph).plan(tripAcross(), {
      startMs: 0,
      geometry: 'polyline6',
      traffic,
    });
    const { candidates } = JSON.parse(Buffer.from(json).toString());
    return candidates.map((route) => (route.trafficDurationS ?? NaN) - route.durationS);
  };

  const delays = await Promise.all([0, 4, 5, 10, 15, 20].map(delaysAt));
  expect(Math.min(...delays.flat())).toBeGreaterThanOrEqual(0);
  expect(Math.max(...delays.flat())).toBeGreaterThan(60);
  expect(delays[1]).toEqual(delays[0]);
  expect(new Set(delays.map(String)).size).toBeGreaterThan(1);
});
