import type { Bbox } from '@wide-berth/core';
import { type RawBuilder, sql } from 'kysely';

/** A condition on a table's `lon` and `lat`, in the form that its GiST index matches. */
export const isWithinBox = ([west, south, east, north]: Bbox): RawBuilder<boolean> =>
  sql`point(lon, lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`;
