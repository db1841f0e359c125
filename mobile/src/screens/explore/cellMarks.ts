import {
  bindingSigns,
  judgeRoad,
  limitsOf,
  toLonLat,
  type RoadSegment,
  type SignScope,
  type Vehicle,
} from '@wide-berth/core';

import { signFace, type SignFace } from '../../components/signs/signMarks';
import type { CameraMark, LimitSign, StatusLine } from '../../services/map';
import type { RoadCell } from '../../store/roadCellTypes';
import { getMidpoint } from '../../utils/getMidpoint';

interface JudgedRoad {
  /** A way with gaps in the map comes in pieces that share an id. */
  pieceId: string;
  line: StatusLine;
  signs: LimitSign[];
}

export interface CellMarks {
  roads: StatusLine[];
  signs: LimitSign[];
  cameras: CameraMark[];
}

function signsOn(road: RoadSegment, vehicle: Vehicle): LimitSign[] {
  const { breached, bans } = bindingSigns(road, vehicle);
  const mark = ({ at }: SignScope, face: SignFace, isBreached: boolean): LimitSign => ({
    ...face,
    osmWayId: road.osmWayId,
    at: at ? toLonLat(at) : getMidpoint(road.geometry),
    breached: isBreached,
  });
  return [
    ...limitsOf(road).map((limit) =>
      mark(
        limit,
        signFace(limit),
        breached.some((over) => over === limit),
      ),
    ),
    // A ban on everyone is usually a gate, and the road's colour says enough.
    ...bans.filter(({ appliesTo }) => appliesTo).map((ban) => mark(ban, signFace(), true)),
  ];
}

const judgedCells = new WeakMap<RoadCell, { vehicle: Vehicle; roads: JudgedRoad[] }>();

/** Each cell is judged once for a vehicle, however often the map pans over it. */
function judgeCell(cell: RoadCell, vehicle: Vehicle): JudgedRoad[] {
  const cached = judgedCells.get(cell);
  if (cached?.vehicle === vehicle) return cached.roads;
  const roads: JudgedRoad[] = [];
  for (const road of cell.roads) {
    const { osmWayId, geometry, highwayClass } = road;
    const status = judgeRoad(road, vehicle)?.status;
    if (!status) continue;
    const line = { osmWayId, geometry, status, isService: highwayClass === 'service' };
    roads.push({ pieceId: `${osmWayId} ${geometry[0][0]}`, line, signs: signsOn(road, vehicle) });
  }
  judgedCells.set(cell, { vehicle, roads });
  return roads;
}

/** What to draw for these cells, with a road that crosses several of them drawn once. */
export function cellMarks(cells: readonly RoadCell[], vehicle: Vehicle | undefined): CellMarks {
  const marks: CellMarks = { roads: [], signs: [], cameras: [] };
  const drawn = new Set<string>();
  for (const cell of cells) {
    for (const { pieceId, line, signs } of vehicle ? judgeCell(cell, vehicle) : []) {
      if (drawn.has(pieceId)) continue;
      drawn.add(pieceId);
      marks.roads.push(line);
      marks.signs.push(...signs);
    }
    marks.cameras.push(...cell.cameras.map((camera) => ({ at: toLonLat(camera) })));
  }
  return marks;
}
