import type { Theme, Tone } from '../theme';

/** The colours that text and icons may take. */
export type Ink = Tone | 'plain' | 'muted' | 'onSolid';

export function inkColour({ colours, tones }: Theme, ink: Ink): string {
  if (ink === 'plain') return colours.ink;
  return ink === 'muted' || ink === 'onSolid' ? colours[ink] : tones[ink].ink;
}
