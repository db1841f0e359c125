import type { TrafficReading, TrafficSource } from '@wide-berth/backend';
import { ROAD_CLASSES } from '@wide-berth/core';
import { type Graph, type GraphSections, openGraph } from '@wide-berth/router';

import { between, seededRandom } from '../support/seededRandom';

const MAX_ROWS = 2_000_000;
const FLOWING_KMH = 130;
const QUEUE_KMH = [10, 30] as const;
const SHARE_OF_SQUARES_QUEUED = 0.2;
const QUEUES_MOVE_EVERY_MS = 5 * 60_000;
const LEAST_CLASS_WITH_QUEUES = ROAD_CLASSES.indexOf('tertiary');
// The graph counts in millionths of a degree, so a square is about 550 m by 900 m.
const SQUARE_BITS = 13;

const classOf = (graph: Graph, edge: number): number => graph.wayClass[graph.edgeWay[edge]];

/** Like a real feed, it leaves out the least roads of a large map. */
function coverageOf(graph: Graph): { leastClass: number; rows: number } {
  const rowsByClass = ROAD_CLASSES.map(() => 0);
  graph.edgeFirstPoint.forEach((first, edge) => {
    rowsByClass[classOf(graph, edge)] += 2 * (graph.edgeLastPoint[edge] - first);
  });
  let [leastClass, rows] = [0, rowsByClass[0]];
  while (
    ROAD_CLASSES[leastClass + 1] !== 'ferry' &&
    rows + rowsByClass[leastClass + 1] <= MAX_ROWS
  ) {
    rows += rowsByClass[++leastClass];
  }
  return { leastClass, rows };
}

/** Invented queues on the main roads of whichever map is loaded. They move every five minutes. */
export class SimulatedTraffic implements TrafficSource {
  constructor(private readonly now: () => number = Date.now) {}

  async read(sections: GraphSections): Promise<TrafficReading> {
    const graph = openGraph(sections);
    const { leastClass, rows } = coverageOf(graph);
    const speeds = {
      fromNodes: new Float64Array(rows),
      toNodes: new Float64Array(rows),
      kmh: new Float32Array(rows),
    };
    const speedAt = this.queuesOn(graph);
    let row = 0;
    const addRow = (from: number, to: number, kmh: number): void => {
      speeds.fromNodes[row] = graph.pointNodeId[from];
      speeds.toNodes[row] = graph.pointNodeId[to];
      speeds.kmh[row++] = kmh;
    };

    graph.edgeFirstPoint.forEach((first, edge) => {
      const roadClass = classOf(graph, edge);
      if (roadClass > leastClass) return;
      for (let point = first; point < graph.edgeLastPoint[edge]; point++) {
        const kmh = roadClass <= LEAST_CLASS_WITH_QUEUES ? speedAt(point) : FLOWING_KMH;
        addRow(point, point + 1, kmh);
        addRow(point + 1, point, kmh);
      }
    });
    return { speeds, measuredAt: new Date(this.now()) };
  }

  private queuesOn({ pointCoordinates }: Graph): (point: number) => number {
    const period = Math.floor(this.now() / QUEUES_MOVE_EVERY_MS);
    const speedBySquare = new Map<number, number>();
    return (point) => {
      const [column, row] = [0, 1].map((axis) => pointCoordinates[2 * point + axis] >> SQUARE_BITS);
      const square = (column << 16) + row;
      let kmh = speedBySquare.get(square);
      if (kmh === undefined) {
        const random = seededRandom(`${period} ${square}`);
        kmh = random() < SHARE_OF_SQUARES_QUEUED ? between(random, ...QUEUE_KMH) : FLOWING_KMH;
        speedBySquare.set(square, kmh);
      }
      return kmh;
    };
  }
}
