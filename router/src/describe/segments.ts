import type { RoadGraph } from '../graph/layout';
import { type Path, PathFlag, type VehicleView } from '../plan/path';
import { type Drive, tenths } from './drive';
import { factsOf } from './graphTexts';
import { type JsonWriter, token } from './jsonWriter';
import { lastChoiceFinder } from './lastChoice';
import type { Line } from './line';

const WAY_ID = token('{"osmWayId":"');
const NAME = token('","name":');
const COMMA = token(',');
const FORWARD_FROM = token(',"direction":"forward","entryOffsetM":');
const BACKWARD_FROM = token(',"direction":"backward","entryOffsetM":');
const LENGTH = token(',"lengthM":');
const DURATION = token(',"durationS":');
const RANGE = token(',"range":[');
const END = token(']},');

/** Whether two consecutive arcs of a path belong to one segment. */
export function continuesRun(graph: RoadGraph, before: number, arc: number): boolean {
  const way = graph.edgeWay[arc >> 1];
  if (way !== graph.edgeWay[before >> 1] || (arc ^ before) & 1) return false;
  if (arc === (arc & 1 ? before - 2 : before + 2)) return true;
  // Offsets start again where a ring closes, which matters only if something is placed by them.
  const { limits = [], bans = [], features = [] } = factsOf(graph, way);
  return ![...limits, ...bans, ...features].some(({ at }) => at);
}

/** Lengths and times are differences of rounded running totals, so that they add up exactly. */
export function writeSegments(
  out: JsonWriter,
  drive: Drive,
  { seconds, delays, flags }: Path,
  { indexAt }: Line,
  view: VehicleView,
): { durationS: number; trafficDurationS: number | null } {
  const { graph, arcs, atM } = drive;
  const { textStart, textBytes, edgeOffsetM, edgeLengthM } = graph;
  const texts = new DataView(textBytes.buffer);
  const lastChoiceUpTo = lastChoiceFinder(drive, view);
  let totalS = 0;
  let totalDelayS = 0;

  out.syntax('[');
  for (let from = 0, to = 0; from < arcs.length; from = to) {
    const timeBefore = tenths(totalS);
    const delayBefore = tenths(totalDelayS);
    let runFlags = 0;
    do {
      totalS += seconds[to];
      if (delays) totalDelayS += delays[to];
      runFlags |= flags[to];
    } while (++to < arcs.length && continuesRun(graph, arcs[to - 1], arcs[to]));

    const edge = arcs[from] >> 1;
    const backward = arcs[from] & 1;
    const way = graph.edgeWay[edge];
    const name = graph.wayName[way];
    const facts = graph.wayFacts[way];
    const intoM = from === 0 ? drive.startM : 0;
    const entryOffsetM = edgeOffsetM[edge] + (backward ? edgeLengthM[edge] - intoM : intoM);
    const delay = tenths(totalDelayS) - delayBefore;
    const choice = runFlags & PathFlag.warning ? lastChoiceUpTo(from) : from;

    out.token(WAY_ID).decimal(graph.wayOsmId[way], 0);
    out.token(NAME).copy(texts, textStart[name], textStart[name + 1]);
    out.token(COMMA).copy(texts, textStart[facts] + 1, textStart[facts + 1] - 1);
    out.token(backward ? BACKWARD_FROM : FORWARD_FROM).decimal(tenths(entryOffsetM), 1);
    out.token(LENGTH).decimal(tenths(atM[to]) - tenths(atM[from]), 1);
    out.token(DURATION).decimal(tenths(totalS) - timeBefore, 1);
    if (delay > 0) out.syntax(',"delayS":').decimal(delay, 1);
    if (runFlags & PathFlag.forAccess) out.syntax(',"forAccess":true');
    if (runFlags & PathFlag.excluded) out.syntax(',"excluded":true');
    if (choice < from) {
      out.syntax(',"lastChoiceM":').decimal(tenths(atM[from]) - tenths(atM[choice]), 1);
    }
    out.token(RANGE).decimal(indexAt[from], 0).token(COMMA).decimal(indexAt[to], 0).token(END);
  }
  out.endList();
  return {
    durationS: tenths(totalS) / 10,
    trafficDurationS: delays && (tenths(totalS) + tenths(totalDelayS)) / 10,
  };
}
