import { grown } from '../graph/arrays';

export const Phase = {
  open: 0,
  /** Only its straightest arm has been tried. */
  partlyExpanded: 1,
  /** Only its U-turn is left to try. */
  expanded: 2,
  finished: 3,
} as const;

const USUAL_CAPACITY = 1 << 14;

/** The ways found to reach each state. A better way gets a new label, so parents stay true. */
export class Labels {
  count = 0;
  state = new Int32Array(USUAL_CAPACITY);
  cost = new Float64Array(USUAL_CAPACITY);
  /** The label before, or the complement of the start's index. */
  parent = new Int32Array(USUAL_CAPACITY);
  phase = new Uint8Array(USUAL_CAPACITY);
  /** Never cleared: an entry counts only if the label that it names points back at it. */
  private readonly labelOfState: Int32Array;

  constructor(stateCount: number) {
    this.labelOfState = new Int32Array(stateCount);
  }

  /** The best label for a state, or -1. */
  find(state: number): number {
    const label = this.labelOfState[state];
    return label < this.count && this.state[label] === state ? label : -1;
  }

  add(state: number, cost: number, parent: number): number {
    const label = this.count++;
    if (label === this.state.length) {
      this.state = grown(this.state);
      this.cost = grown(this.cost);
      this.parent = grown(this.parent);
      this.phase = grown(this.phase);
    }
    this.labelOfState[state] = label;
    this.state[label] = state;
    this.cost[label] = cost;
    this.parent[label] = parent;
    this.phase[label] = Phase.open;
    return label;
  }
}
