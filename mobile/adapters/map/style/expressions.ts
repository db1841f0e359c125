import type { ExpressionSpecification as Expression } from '@maplibre/maplibre-gl-style-spec';

export type { Expression };

export type Stops<Value = number | string | Expression> = readonly (readonly [
  zoom: number,
  value: Value,
])[];

export const REGULAR = ['regular'];
export const BOLD = ['bold'];

export const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;

export const byZoom = (stops: Stops, base = 1.5): Expression =>
  ['interpolate', ['exponential', base], ['zoom'], ...stops.flat()] as Expression;

/** A line's width by zoom, made narrower or wider to lie within or round it. */
export const lineWidth = (stops: Stops<number>, { times = 1, plus = 0 } = {}): Expression =>
  byZoom(stops.map(([zoom, width]) => [zoom, width * times + plus]));

export const by = <Value extends string | number>(
  property: string,
  cases: Record<string, Value>,
  otherwise: Value,
): Expression =>
  ['match', ['get', property], ...Object.entries(cases).flat(), otherwise] as unknown as Expression;

export const is = (property: string, value: string | boolean): Expression => [
  '==',
  ['get', property],
  value,
];
