import dayjs, { extend } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { CalendarDate, TimeOfDay, Timestamp } from './model';

extend(utc);

const ISO_DATE = 'YYYY-MM-DD';
const DAY_MS = 86_400_000;
export const MINUTE_MS = 60_000;

// In UTC every day is 24 hours long and has a midnight.
const inUtc = (date: CalendarDate): dayjs.Dayjs => dayjs(Date.parse(date)).utc();

export function isCalendarDate(text: string): boolean {
  // Parsers roll 31 February into March, so the date has to survive a round trip.
  return /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && inUtc(text).format(ISO_DATE) === text;
}

/** The date on the device's calendar at that moment. */
export function localDate(moment: Date | Timestamp): CalendarDate {
  return dayjs(moment).format(ISO_DATE);
}

export function localTime(moment: Date | Timestamp): TimeOfDay {
  return dayjs(moment).format('HH:mm');
}

/** The moment when the device's clock shows that time on that date. */
export function localMoment(date: CalendarDate, time: TimeOfDay): Date {
  return dayjs(`${date}T${time}`).toDate();
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return inUtc(date).add(days, 'day').format(ISO_DATE);
}

/** A day that the end month lacks becomes that month's last. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  return inUtc(date).add(months, 'month').format(ISO_DATE);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function dateText(date: CalendarDate): string {
  return inUtc(date).format('D MMM YYYY');
}

/** Leaves the year out while it is this year. */
export function shortDateText(date: CalendarDate, today: CalendarDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? inUtc(date).format('D MMM') : dateText(date);
}

export function timeText(time: TimeOfDay, uses24HourClock: boolean): string {
  return uses24HourClock ? time : dayjs(`2000-01-01T${time}:00Z`).utc().format('h:mm A');
}
