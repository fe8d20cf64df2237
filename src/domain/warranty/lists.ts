import type { Checkpoint } from '../batches';
import { addDays } from '../dates';
import type { ById, Category, Ledger, Warranty } from '../model';
import { order } from '../ordering';
import { fold } from '../text';
import { statusOf, type Outlook, type Status } from './status';

export type Sort = 'expiry' | 'name' | 'purchase';

export const RECENTLY_EXPIRED_DAYS = 90;

export interface WarrantyView {
  status: Status | null;
  category: Category | null;
  sort: Sort;
}

export const DEFAULT_VIEW: WarrantyView = { status: null, category: null, sort: 'expiry' };

export const byExpiry = order<Warranty>((warranty) => warranty.expiryDate);

const ORDERS: Record<Sort, typeof byExpiry> = {
  expiry: byExpiry,
  name: order((warranty) => fold(warranty.productName)),
  purchase: order((warranty) => warranty.purchaseDate, -1),
};

export async function preloadSortOrders(
  { warranties }: Ledger,
  checkpoint: Checkpoint,
): Promise<void> {
  ORDERS.name(warranties);
  await checkpoint(0.5);
  ORDERS.purchase(warranties);
}

/** Reverses a list that is in expiry order, leaving those of one day in the order they were added. */
function latestFirst(soonestFirst: readonly Warranty[]): Warranty[] {
  const days: Warranty[][] = [];
  let day: Warranty[] = [];
  for (const warranty of soonestFirst) {
    if (day[0]?.expiryDate !== warranty.expiryDate) days.push((day = []));
    day.push(warranty);
  }
  return days.reverse().flat();
}

/** In expiry order the expired ones are set apart, so that the list opens on what ends next. */
export function listWarranties(
  warranties: ById<Warranty>,
  view: WarrantyView,
  outlook: Outlook,
): { main: Warranty[]; expired: Warranty[] } {
  const main: Warranty[] = [];
  const expired: Warranty[] = [];
  for (const warranty of ORDERS[view.sort](warranties)) {
    if (view.category && warranty.category !== view.category) continue;
    const status = statusOf(warranty, outlook);
    if (view.status && status !== view.status) continue;
    (view.sort === 'expiry' && status === 'expired' ? expired : main).push(warranty);
  }
  return { main, expired: latestFirst(expired) };
}

export function countStatuses(
  warranties: ById<Warranty>,
  category: Category | null,
  outlook: Outlook,
): Record<Status, number> {
  const counts = { active: 0, soon: 0, expired: 0 };
  warranties.forEach((warranty) => {
    if (!category || warranty.category === category) counts[statusOf(warranty, outlook)]++;
  });
  return counts;
}

export function listAlerts(
  warranties: ById<Warranty>,
  outlook: Outlook,
): { soon: Warranty[]; recentlyExpired: Warranty[] } {
  const since = addDays(outlook.today, -RECENTLY_EXPIRED_DAYS);
  const { main, expired } = listWarranties(warranties, DEFAULT_VIEW, outlook);
  return {
    soon: main.filter((warranty) => statusOf(warranty, outlook) === 'soon'),
    recentlyExpired: expired.filter((warranty) => warranty.expiryDate >= since),
  };
}

export function inDefaultOrder(warranties: ById<Warranty>, outlook: Outlook): Warranty[] {
  const { main, expired } = listWarranties(warranties, DEFAULT_VIEW, outlook);
  return main.concat(expired);
}
