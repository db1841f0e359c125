import type { WeeklyInterval } from '../model';

export const MINUTES_PER_WEEK = 7 * 24 * 60;
const MINUTE_MS = 60_000;
/** The Unix epoch fell on a Thursday. */
const EPOCH_WEEK_MINUTE = 3 * 24 * 60;
const MARCH = 2;
const OCTOBER = 9;

/** The clock minutes that a trip touches, from Monday 00:00 UK time. It may run into next week. */
export interface TripWindow {
  startMinute: number;
  /** Exclusive. */
  endMinute: number;
}

/** UK clocks change at 01:00 UTC on the last Sunday of March and of October. */
function clockChangeMs(year: number, month: number): number {
  const lastDay = new Date(Date.UTC(year, month + 1, 0));
  return Date.UTC(year, month, lastDay.getUTCDate() - lastDay.getUTCDay(), 1);
}

// Worked out here because not every phone's JavaScript engine has time-zone data.
function ukOffsetMinutes(timeMs: number): number {
  const year = new Date(timeMs).getUTCFullYear();
  return timeMs >= clockChangeMs(year, MARCH) && timeMs < clockChangeMs(year, OCTOBER) ? 60 : 0;
}

/** A trip across a clock change takes in both readings of the clock. */
export function tripWindow(startMs: number, durationS: number): TripWindow {
  const endMs = startMs + durationS * 1000;
  const offsets = [ukOffsetMinutes(startMs), ukOffsetMinutes(endMs)];
  const first = Math.floor(startMs / MINUTE_MS) + Math.min(...offsets);
  const last = Math.floor(endMs / MINUTE_MS) + Math.max(...offsets);
  const startMinute = (first + EPOCH_WEEK_MINUTE) % MINUTES_PER_WEEK;
  return { startMinute, endMinute: startMinute + last - first + 1 };
}

export const inForceDuring = (
  hours: readonly WeeklyInterval[],
  { startMinute, endMinute }: TripWindow,
): boolean =>
  hours.some(
    ([from, to]) => (from < endMinute && to > startMinute) || from + MINUTES_PER_WEEK < endMinute,
  );
