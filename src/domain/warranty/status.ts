import { addDays, addMonths, daysBetween } from '../dates';
import type { CalendarDate, PeriodUnit, Warranty } from '../model';

export type Status = 'active' | 'soon' | 'expired';

export type Cover = Pick<Warranty, 'purchaseDate' | 'periodValue' | 'expiryDate'>;

/** The two dates that decide a status, worked out once so that long lists only compare strings. */
export interface Outlook {
  today: CalendarDate;
  soonThrough: CalendarDate;
}

export function outlookOn(today: CalendarDate, soonWindowDays: number): Outlook {
  return { today, soonThrough: addDays(today, soonWindowDays) };
}

export function monthsIn(periodValue: number, periodUnit: PeriodUnit): number {
  return periodUnit === 'years' ? periodValue * 12 : periodValue;
}

export function expiryOf(
  terms: Pick<Warranty, 'purchaseDate' | 'periodValue' | 'periodUnit'>,
): CalendarDate {
  return addMonths(terms.purchaseDate, monthsIn(terms.periodValue, terms.periodUnit));
}

/** The expiry day is still covered. A product with no period never was. */
export function statusOf(cover: Cover, outlook: Outlook): Status {
  if (cover.periodValue === 0 || cover.expiryDate < outlook.today) return 'expired';
  return cover.expiryDate <= outlook.soonThrough ? 'soon' : 'active';
}

export function wasCoveredOn(cover: Cover, date: CalendarDate): boolean {
  return date >= cover.purchaseDate && statusOf(cover, outlookOn(date, 0)) !== 'expired';
}

/** Negative once the cover has ended. */
export function daysLeft(cover: Cover, today: CalendarDate): number {
  return daysBetween(today, cover.expiryDate);
}

/** The share of the period that is still ahead, from 0 to 1. */
export function shareLeft(cover: Cover, today: CalendarDate): number {
  if (cover.periodValue === 0) return 0;
  const share = daysLeft(cover, today) / daysLeft(cover, cover.purchaseDate);
  return Math.min(1, Math.max(0, share));
}
