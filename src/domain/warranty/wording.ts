import { dateText } from '../dates';
import type { CalendarDate, Category, Warranty } from '../model';
import { counted, joined } from '../text';
import { daysLeft, wasCoveredOn, type Cover, type Status } from './status';

export const STATUS_NAMES: Record<Status, string> = {
  active: 'Active',
  soon: 'Expiring soon',
  expired: 'Expired',
};

const NO_PERIOD = 'No warranty period';

export function categoryName(category: Category): string {
  return category === 'CarPart' ? 'Car part' : category;
}

export function warrantyCountText(count: number): string {
  return counted(count, 'warranty', 'warranties');
}

export function remainingText(cover: Cover, today: CalendarDate): string {
  if (cover.periodValue === 0) return NO_PERIOD;
  const days = daysLeft(cover, today);
  if (days === 0) return 'Ends today';
  return days > 0 ? `${counted(days, 'day')} left` : `expired ${counted(-days, 'day')} ago`;
}

export function expiryLabel(status: Status): string {
  return status === 'expired' ? 'Ended' : 'Covered through';
}

export function endText(cover: Cover, status: Status): string {
  if (cover.periodValue === 0) return `Bought ${dateText(cover.purchaseDate)}`;
  return `${status === 'expired' ? 'Ended' : 'Ends'} ${dateText(cover.expiryDate)}`;
}

export function coverWhenReceivedText(cover: Cover, receivedAt: CalendarDate): string {
  return `${wasCoveredOn(cover, receivedAt) ? 'Covered' : 'Not covered'} when received`;
}

export function periodText({ periodValue, periodUnit }: Warranty): string {
  if (periodValue === 0) return NO_PERIOD;
  return counted(periodValue, periodUnit === 'years' ? 'year' : 'month');
}

/** Grouped as on a phone's box: 49 015420 323751 8. */
export function imeiText(imei: string): string {
  return imei.replace(/^(\d{2})(\d{6})(\d{6})(\d)$/, '$1 $2 $3 $4');
}

/** What a maker or seller asks for in a claim. Notes are private and stay out. */
export function claimText(warranty: Warranty): string {
  const lines: [label: string, value: string | null][] = [
    ['Product', warranty.productName],
    ['Manufacturer', warranty.manufacturer],
    ['Model number', warranty.modelNumber],
    ['IMEI 1', warranty.imei1],
    ['IMEI 2', warranty.imei2],
    ['Serial number', warranty.serialNumber],
    ['Purchased', dateText(warranty.purchaseDate)],
    ['Warranty period', periodText(warranty)],
    ['Covered through', warranty.periodValue > 0 ? dateText(warranty.expiryDate) : null],
  ];
  return joined(
    lines.map(([label, value]) => value && `${label}: ${value}`),
    '\n',
  );
}
