import type { Dimension, PlannedRoute, Vehicle } from '../model';
import { windowOf } from './candidates';
import { type RouteSpan, spanOf } from './routeSpans';
import { bindingSigns, type MeasuredLimit, spareUnder } from './signs';

export interface TightestPoint extends RouteSpan {
  limit: MeasuredLimit;
  /** Metres or tonnes; negative when the vehicle is over. */
  spare: number;
  /** `road` is the road's own mapped width, and `access` a sign waived for access. */
  source: 'sign' | 'access' | 'road';
}

/** A dimension is absent where no limit on it is mapped, which is not to say that there is none. */
export type TightestPoints = Partial<Record<Dimension, TightestPoint>>;

/** Few widths are mapped, so a roomy one would pass for the tightest among unmapped lanes. */
const TELLING_SPARE_M = 1;

/** Where a route leaves the least to spare in each dimension. */
export function tightestPoints(
  route: PlannedRoute,
  vehicle: Vehicle,
  startMs: number,
): TightestPoints {
  const when = windowOf(route, startMs);
  const tightest: TightestPoints = {};
  let startM = 0;

  const consider = (limit: MeasuredLimit, source: TightestPoint['source'], index: number): void => {
    const spare = spareUnder(limit, vehicle);
    if (spare >= (tightest[limit.dimension]?.spare ?? Infinity)) return;
    if (source === 'road' && spare > TELLING_SPARE_M) return;
    tightest[limit.dimension] = { ...spanOf(route, index, startM, limit.at), limit, spare, source };
  };

  route.segments.forEach((segment, index) => {
    const { breached, met, waived } = bindingSigns(segment, vehicle, segment, when);
    for (const limit of breached) consider(limit, 'sign', index);
    for (const limit of met) consider(limit, 'sign', index);
    for (const sign of waived) if ('dimension' in sign) consider(sign, 'access', index);
    const { widthM } = segment;
    if (widthM != null) {
      consider({ dimension: 'width', value: widthM, signed: String(widthM) }, 'road', index);
    }
    startM += segment.lengthM;
  });
  return tightest;
}
