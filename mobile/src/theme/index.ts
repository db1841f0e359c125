import type { RoadStatus } from '@wide-berth/core';
import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

export type Tone = 'neutral' | 'brand' | 'good' | 'caution' | 'danger';

interface ToneColours {
  /** Text and icons: at least 4.5:1 on the page, a card and `tint`. */
  ink: string;
  tint: string;
  /** A fill that carries `onSolid` text. */
  solid: string;
}

export interface Theme {
  dark: boolean;
  colours: {
    page: string;
    card: string;
    /** Pressed rows, tracks and unchosen tiles. */
    well: string;
    line: string;
    /** The edge of a control, at least 3:1 on a card. */
    outline: string;
    ink: string;
    muted: string;
    onSolid: string;
    scrim: string;
  };
  tones: Record<Tone, ToneColours>;
  /** Line and swatch colours. Text uses `STATUS_TONES`. */
  statuses: Record<RoadStatus, string>;
  route: { line: string; start: string; end: string };
}

export const lightTheme: Theme = {
  dark: false,
  colours: {
    page: '#F1F5F9',
    card: '#FFFFFF',
    well: '#F1F5F9',
    line: '#E2E8F0',
    outline: '#8391A7',
    ink: '#0F172A',
    muted: '#526077',
    onSolid: '#FFFFFF',
    scrim: 'rgba(15, 23, 42, 0.45)',
  },
  tones: {
    neutral: { ink: '#475569', tint: '#E8EDF4', solid: '#334155' },
    brand: { ink: '#1D4ED8', tint: '#E3EDFE', solid: '#2563EB' },
    good: { ink: '#166534', tint: '#DCFCE7', solid: '#15803D' },
    caution: { ink: '#92400E', tint: '#FEF3C7', solid: '#B45309' },
    danger: { ink: '#B91C1C', tint: '#FEE9E9', solid: '#DC2626' },
  },
  statuses: { clear: '#16A34A', narrow: '#EA8A00', restricted: '#DC2626', unknown: '#7C6FAE' },
  route: { line: '#2563EB', start: '#16A34A', end: '#E11D48' },
};

export const darkTheme: Theme = {
  dark: true,
  colours: {
    page: '#0B1220',
    card: '#162033',
    well: '#202C42',
    line: '#2B3950',
    outline: '#6B7C96',
    ink: '#F1F5F9',
    muted: '#A5B3C7',
    onSolid: '#FFFFFF',
    scrim: 'rgba(2, 6, 16, 0.7)',
  },
  tones: {
    neutral: { ink: '#CBD5E1', tint: '#27344B', solid: '#475569' },
    brand: { ink: '#93C5FD', tint: '#182F57', solid: '#2563EB' },
    good: { ink: '#86EFAC', tint: '#12372A', solid: '#15803D' },
    caution: { ink: '#FCD34D', tint: '#3D2E10', solid: '#B45309' },
    danger: { ink: '#FCA5A5', tint: '#461B22', solid: '#DC2626' },
  },
  statuses: { clear: '#34C572', narrow: '#FBB224', restricted: '#F86060', unknown: '#A99BDD' },
  route: { line: '#60A5FA', start: '#22C55E', end: '#FB7185' },
};

export const STATUS_TONES: Record<RoadStatus, Tone> = {
  clear: 'good',
  narrow: 'caution',
  restricted: 'danger',
  unknown: 'neutral',
};

/** Road signs look the same by day and by night. */
export const SIGN_COLOURS = { red: '#D81E26', face: '#FFFFFF', ink: '#111111' } as const;

export const ROAD_PLATES = {
  motorway: { backgroundColor: '#0066B3', color: SIGN_COLOURS.face },
  primary: { backgroundColor: '#00622F', color: '#FFD600' },
  local: { backgroundColor: SIGN_COLOURS.face, color: SIGN_COLOURS.ink },
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

export const corner = { s: 8, m: 12, l: 16, xl: 24, full: 999 } as const;

export const TOUCH_TARGET = 44;

/** Keeps lines readable in landscape and on tablets. */
export const COLUMN_WIDTH = 600;

export const typeScale = {
  display: { fontSize: 28, fontWeight: '800' },
  title: { fontSize: 22, fontWeight: '700' },
  heading: { fontSize: 17, fontWeight: '700' },
  strong: { fontSize: 15, fontWeight: '600' },
  body: { fontSize: 15, fontWeight: '400' },
  label: { fontSize: 13, fontWeight: '600' },
  caption: { fontSize: 13, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

// A shadow cannot be seen on the night map, so what floats also has a faint edge.
const EDGE = '0 0 0 1px rgba(148, 163, 184, 0.22)';

export const lift = {
  low: { boxShadow: '0 1px 4px rgba(15, 23, 42, 0.07)' },
  mid: { boxShadow: `0 2px 8px rgba(15, 23, 42, 0.14), ${EDGE}` },
  high: { boxShadow: `0 3px 14px rgba(15, 23, 42, 0.2), ${EDGE}` },
} as const satisfies Record<string, ViewStyle>;

/** Text that shares the screen with a map stops growing here. 2 is the 200% that WCAG requires. */
export const MAX_TEXT_SCALE = { content: 2, controls: 1.5 } as const;

/** The browser's counterpart of `maxFontSizeMultiplier`, which react-native-web ignores. */
export const getTextScaleStyle = (scale: number | undefined): TextStyle | undefined =>
  scale === undefined ? undefined : ({ textSizeAdjust: `${scale * 100}%` } as TextStyle);

/** The browser's counterpart of `allowFontScaling={false}`, for glyphs and signs of a fixed size. */
export const UNSCALED = { textSizeAdjust: '100%' } as TextStyle;

/** Browsers scroll an `overflow: hidden` view to reveal a focused child. Phones do not. */
export const UNSCROLLABLE = { overflowX: 'clip', overflowY: 'clip' } as ViewStyle;

export const PRESSED: ViewStyle = { opacity: 0.7 };

export const ThemeContext = createContext(lightTheme);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Builds a style sheet once for each theme, and gives the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightTheme));
  const dark = StyleSheet.create(build(darkTheme));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
