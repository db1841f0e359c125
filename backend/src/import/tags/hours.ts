import { MINUTES_PER_WEEK, type WeeklyInterval } from '@wide-berth/core';
import OpeningHours, { type nominatim_object } from 'opening_hours';

import { memoise } from './memoise';

/** A timetable folded into one week. The two readings differ where it changes with the date. */
export interface Timetable {
  /** In force in at least one week of the year: the reading for a restriction. */
  ever: WeeklyInterval[];
  /** In force in every week: the reading for an exemption. */
  always: WeeklyInterval[];
}

interface Sample {
  monday: Date;
  weeks: number;
  periods: ReturnType<OpeningHours['getOpenIntervals']>;
}

export const ALL_WEEK: WeeklyInterval[] = [[0, MINUTES_PER_WEEK]];

const MS_PER_MINUTE = 60_000;
// For bank holidays and sunsets. The library ignores coordinates unless they are strings.
const MID_UK = {
  lat: '54',
  lon: '-2',
  address: { country_code: 'gb', state: 'England' },
} as unknown as nominatim_object;
// The library has no UK school calendar, so term-time rules are read as running all year.
const SCHOOL_HOLIDAYS_OFF = /[;,]\s*(PH\s*,\s*)?SH(\s*,\s*PH)?\s+(off|closed)/g;

function intervalsWhere(holds: (minute: number) => boolean): WeeklyInterval[] {
  const intervals: WeeklyInterval[] = [];
  for (let minute = 0; minute < MINUTES_PER_WEEK; minute++) {
    if (!holds(minute)) continue;
    const last = intervals.at(-1);
    if (last?.[1] === minute) last[1]++;
    else intervals.push([minute, minute + 1]);
  }
  return intervals;
}

const covers = (intervals: WeeklyInterval[], minute: number): boolean =>
  intervals.some(([start, end]) => start <= minute && minute < end);

export const withoutHours = (hours: WeeklyInterval[], lifted: WeeklyInterval[]): WeeklyInterval[] =>
  intervalsWhere((minute) => covers(hours, minute) && !covers(lifted, minute));

/** The `hours` field of a sign, which is left out when it is always in force. */
export const hoursScope = (hours: WeeklyInterval[] = ALL_WEEK): { hours?: WeeklyInterval[] } =>
  hours.length === 1 && hours[0][1] - hours[0][0] === MINUTES_PER_WEEK ? {} : { hours };

/** The library works in the process's time zone, so only its wall clock is read. */
const wallClockMinutes = (date: Date): number =>
  Math.round(date.getTime() / MS_PER_MINUTE) - date.getTimezoneOffset();

const respell = (text: string): string =>
  text
    .replace(SCHOOL_HOLIDAYS_OFF, '')
    .replace(/\b24:00(?=\s*-)/g, '00:00')
    .replace(/\b([01]\d|2[1-3])([0-5]\d)\s*-\s*([0-2]\d)([0-5]\d)\b/g, '$1:$2-$3:$4');

function sampleWeeks(hours: OpeningHours, mapDate: string): Sample {
  // A January week, with no clock change, stands for a timetable that is the same every week.
  const [day, weeks] = hours.isWeekStable() ? [`${mapDate.slice(0, 4)}-01-15`, 1] : [mapDate, 52];
  const monday = new Date(`${day.slice(0, 10)}T00:00`);
  monday.setDate(monday.getDate() - ((monday.getDay() + 6) % 7));
  const end = new Date(monday);
  end.setDate(monday.getDate() + weeks * 7);
  return { monday, weeks, periods: hours.getOpenIntervals(monday, end) };
}

/** Reads opening-hours text over the year from the map's date. Null if it is unreadable. */
export const readTimetable = memoise((text: string, mapDate: string): Timetable | null => {
  const spelled = respell(text);
  if (/\bSH\b/.test(spelled)) return null;
  let sample: Sample;
  try {
    sample = sampleWeeks(new OpeningHours(spelled, MID_UK), mapDate);
  } catch {
    return null;
  }
  const { monday, weeks, periods } = sample;
  const weeksInForce = new Uint8Array(MINUTES_PER_WEEK);
  const origin = wallClockMinutes(monday);
  for (const [from, to] of periods) {
    const end = wallClockMinutes(to) - origin;
    for (let minute = wallClockMinutes(from) - origin; minute < end; minute++) {
      weeksInForce[minute % MINUTES_PER_WEEK]++;
    }
  }
  const uncertain = periods.some(([, , unknown]) => unknown);
  return {
    ever: intervalsWhere((minute) => weeksInForce[minute] > 0),
    always: uncertain ? [] : intervalsWhere((minute) => weeksInForce[minute] >= weeks),
  };
});
