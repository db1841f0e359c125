/** How statuses differ besides colour, for the map and its legend. All in line widths. */
export const STATUS_PATTERNS = {
  /** Solid, and thinner than the rest. */
  clear: { width: 0.6 },
  /** Dark dashes down the middle. */
  narrow: { width: 0.3, dash: 1.2, gap: 0.9, colour: '#3B2300' },
  /** White dots. */
  restricted: { width: 0.5, gap: 1.2, colour: '#FFFFFF' },
} as const;
