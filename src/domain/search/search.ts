import { mapInBatches, type Checkpoint } from '../batches';
import { cached } from '../cache';
import type { ById, Ledger, Repair, Warranty } from '../model';
import { listRepairs } from '../repair/lists';
import { readTicket } from '../repair/tickets';
import { foldIdentifier } from '../text';
import { inDefaultOrder } from '../warranty/lists';
import type { Outlook } from '../warranty/status';
import { matching, termsOf } from './query';
import { indexRepair, indexWarranty } from './searchable';

export interface SearchResults {
  warranties: Warranty[];
  repairs: Repair[];
}

const warrantyIndex = cached((warranties: ById<Warranty>) =>
  cached((outlook: Outlook) => inDefaultOrder(warranties, outlook).map(indexWarranty)),
);

const repairIndex = cached((repairs: ById<Repair>) => {
  const { open, closed } = listRepairs(repairs, null);
  return open.concat(closed).map(indexRepair);
});

export async function preloadSearchIndex(
  { warranties, repairs }: Ledger,
  checkpoint: Checkpoint,
): Promise<void> {
  await mapInBatches(Array.from(warranties.values()), checkpoint, indexWarranty);
  await mapInBatches(Array.from(repairs.values()), checkpoint, indexRepair);
}

/** In the list's default order. A blank query finds them all. */
export function findWarranties(
  warranties: ById<Warranty>,
  query: string,
  outlook: Outlook,
): Warranty[] {
  const terms = termsOf(query);
  return terms.length > 0
    ? matching(warrantyIndex(warranties)(outlook), terms)
    : inDefaultOrder(warranties, outlook);
}

function findRepairs(repairs: ById<Repair>, query: string): Repair[] {
  const index = repairIndex(repairs);
  const matches = matching(index, termsOf(query));
  const ticketNo = readTicket(foldIdentifier(query));
  const ticketMatch = ticketNo && index.find(({ item }) => item.ticketNo === ticketNo)?.item;
  if (!ticketMatch) return matches;
  return [ticketMatch].concat(matches.filter((repair) => repair !== ticketMatch));
}

export function searchRecords(
  { warranties, repairs }: Pick<Ledger, 'warranties' | 'repairs'>,
  query: string,
  outlook: Outlook,
): SearchResults {
  if (termsOf(query).length === 0) return { warranties: [], repairs: [] };
  return {
    warranties: findWarranties(warranties, query, outlook),
    repairs: findRepairs(repairs, query),
  };
}
