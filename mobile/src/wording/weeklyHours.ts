import type { WeeklyInterval } from '@wide-berth/core';
import { t } from 'i18next';

const MINUTES_PER_DAY = 24 * 60;

const clock = (minute: number): string =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');

const hoursOn = (day: number, intervals: readonly WeeklyInterval[]): string =>
  intervals
    .map((interval) =>
      interval.map((minute) =>
        Math.min(Math.max(minute - day * MINUTES_PER_DAY, 0), MINUTES_PER_DAY),
      ),
    )
    .filter(([from, to]) => from < to)
    .map(([from, to]) => `${clock(from)}–${clock(to)}`)
    .join(', ');

/** `Mon–Fri 07:00–19:00; Sat 07:00–13:00` */
export function weeklyHours(intervals: readonly WeeklyInterval[]): string {
  const days = t('roads:scope.days', { returnObjects: true });
  const hours = days.map((_, day) => hoursOn(day, intervals));
  const runs: string[] = [];
  let first = 0;
  hours.forEach((today, day) => {
    if (hours[day + 1] === today) return;
    const span = first === day ? days[day] : `${days[first]}–${days[day]}`;
    const wholeWeek = day - first === days.length - 1;
    if (today) runs.push(`${wholeWeek ? t('roads:scope.everyDay') : span} ${today}`);
    first = day + 1;
  });
  return runs.join('; ');
}
