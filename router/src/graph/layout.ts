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
  edgeProfile: Uint32Array,
  /** A Flatbush index of the edges' boxes. */
  edgeBoxes: Uint8Array,

  /** The junction that the arc leads to. */
  arcHead: Uint32Array,
  /** `ArcFlag` bits. */
  arcFlags: Uint8Array,
  /** The bearing on which the arc sets out, in 256ths of a circle. */
  arcBearing: Uint8Array,
  /** Average wait at signals and mini-roundabouts, and to give way at the arc's end. */
  arcWaitS: Uint8Array,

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

/**
 * How the roads hang together. A *hub* is a junction of three or more through roads. A *branch* is
 * what is left connected when the hubs are taken out: a chain of edges with its culs-de-sac.
 */
export const NETWORK_LAYOUT = {
  edgeBranch: Uint32Array,
  /** Junctions share a network if each can be driven to from the other. */
  junctionNetwork: Uint32Array,
  networkLengthM: Float32Array,
} as const;

/**
 * Turn restrictions, as the moves of an automaton. A state is an arc or, above the arcs, the part
 * of a restricted sequence that has been driven so far.
 */
export const TURN_LAYOUT = {
  /** Twice the state, plus one for a search that runs backwards. Ascending. */
  moveFrom: Uint32Array,
  moveArc: Uint32Array,
  moveTo: Uint32Array,
  /** Text id of the `SequenceRule`s that the move completes. */
  moveRules: Uint32Array,
  /** The last arc of each state above the arcs. */
  sequenceArc: Uint32Array,
} as const;

/** A contraction hierarchy of the hubs. Its costs are kept apart, one array for each bound. */
export const HIERARCHY_LAYOUT = {
  /** The junction's rank among the hubs, or -1. */
  junctionHub: Int32Array,
  hubJunction: Uint32Array,
  /** One longer than the hubs. */
  hubFirstShortcut: Uint32Array,
  /** The higher hub that the shortcut leads to. Ascending for each hub. */
  shortcutHead: Uint32Array,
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
  endsAtHub: 64,
} as const;

export type ArraysOf<L extends Record<string, { prototype: unknown }>> = {
  readonly [Name in keyof L]: L[Name]['prototype'];
};

/** The roads and their junctions, without what only the search needs. */
export type RoadGraph = ArraysOf<typeof ROAD_LAYOUT>;

export type RoadNetwork = RoadGraph & ArraysOf<typeof NETWORK_LAYOUT & typeof TURN_LAYOUT>;

export type Hierarchy = ArraysOf<typeof HIERARCHY_LAYOUT>;
