/**
 * The graph is parallel arrays, each named for what indexes it.
 *
 * A *way* is one mapped road. It is cut into consecutive *edges* at *junctions*, which are the
 * points that ways share, their ends, and marked points. An edge has two *arcs*: `2 * edge` runs
 * with the way's points and `2 * edge + 1` against them.
 */
export const ROAD_LAYOUT = {
  /** Longitude and latitude in turn, in millionths of a degree. */
  pointCoordinates: Int32Array,
  pointNodeId: Float64Array,
  /** `Mark` bits. */
  pointMarks: Uint8Array,

  wayOsmId: Float64Array,
  /** Ways in order of `wayOsmId`. */
  waysById: Uint32Array,
  /** One longer than the ways. */
  wayFirstEdge: Uint32Array,
  /** Index into `ROAD_CLASSES`. */
  wayClass: Uint8Array,
  /** `WayFlag` bits. */
  wayFlags: Uint8Array,
  /** These four are text ids. */
  wayName: Uint32Array,
  wayRef: Uint32Array,
  /** The way's RoadFacts without `osmWayId` and `name`. */
  wayFacts: Uint32Array,
  waySigns: Uint32Array,

  edgeWay: Uint32Array,
  /** Both inclusive. Consecutive edges of a way share a point. */
  edgeFirstPoint: Uint32Array,
  edgeLastPoint: Uint32Array,
  edgeLengthM: Float32Array,
  /** From the way's first point to the edge's. */
  edgeOffsetM: Float32Array,
  /** How fast a car can take the edge's bends, whatever the road's class and limit. */
  edgeSpeedMps: Float32Array,
  /** Average wait at the edge's signals and mini-roundabouts. */
  edgeWaitS: Uint8Array,
  edgeProfile: Uint32Array,
  /** A Flatbush index of the edges' boxes. */
  edgeBoxes: Uint8Array,

  /** The junction that the arc leads to. */
  arcHead: Uint32Array,
  /** `ArcFlag` bits. */
  arcFlags: Uint8Array,
  /** The bearing on which the arc sets out, in 256ths of a circle. */
  arcBearing: Uint8Array,

  /** Into `armArc`; one longer than the junctions. */
  junctionFirstArm: Uint32Array,
  /** Every arc that leaves each junction, whether or not it may be driven. */
  armArc: Uint32Array,
  /** The junctions that have a number, ascending, and the text id of each number. */
  numberedJunction: Uint32Array,
  numberedJunctionRef: Uint32Array,

  /** Text ids of the distinct sets of facts that decide what an edge costs. */
  profileFacts: Uint32Array,

  /** Distinct JSON texts in UTF-8. Text 0 is `null`. */
  textStart: Uint32Array,
  textBytes: Uint8Array,
} as const;

export const COORDINATE_SCALE = 1e6;

export const Mark = {
  miniRoundabout: 1,
  signals: 2,
  passingPlace: 4,
  turningCircle: 8,
  numbered: 16,
  closedBarrier: 32,
  privateBarrier: 64,
} as const;

export const WayFlag = {
  link: 1,
  roundabout: 2,
  forwardOnly: 4,
  backwardOnly: 8,
  accessOnly: 16,
  hasLimits: 32,
} as const;

export const ArcFlag = {
  /** Not against a one-way. */
  open: 1,
  /** Leads deeper into a cul-de-sac. */
  inward: 2,
  /** Some banned sequence of turns starts here. */
  startsBan: 4,
  oneWay: 8,
  roundabout: 16,
  ferry: 32,
  /** Ends at a hub: a junction of three or more through roads. */
  endsAtHub: 64,
} as const;

type ArrayType = new (buffer: SharedArrayBuffer) => ArrayBufferView;
export type Layout = Record<string, ArrayType>;

export type ArraysOf<L extends Record<string, { prototype: unknown }>> = {
  readonly [Name in keyof L]: L[Name]['prototype'];
};

/** The roads and their junctions, without what only the search needs. */
export type RoadGraph = ArraysOf<typeof ROAD_LAYOUT>;
