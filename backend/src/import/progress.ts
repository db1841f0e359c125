export type Stage =
  | 'Reading nodes'
  | 'Finding bridges'
  | 'Reading ways'
  | 'Building the graph'
  | 'Storing roads'
  | 'Cutting tiles'
  | 'Indexing places';

/** `share` runs from 0 to 1 within each stage. */
export type OnProgress = (stage: Stage, share: number) => void;
