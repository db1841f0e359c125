/** From the most urgent down. */
export const PROMPT_KINDS = ['danger', 'turn', 'warning', 'camera', 'status'] as const;
export type PromptKind = (typeof PROMPT_KINDS)[number];

/** Something to say. */
export interface Prompt {
  kind: PromptKind;
  /** What it concerns, such as `step 3 now` or `camera 41`. */
  topic: string;
  text: string;
  /** Not worth saying once the vehicle is this far along the route. */
  staleAtM?: number;
}

export const sentence = (clause: string): string => `${clause[0].toUpperCase()}${clause.slice(1)}.`;
