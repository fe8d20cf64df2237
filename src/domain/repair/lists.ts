import { cached } from '../cache';
import type { ById, Repair, Stage } from '../model';
import { order, sortedBy } from '../ordering';
import { isClosed } from './stages';

/** Grows with the received date and then with the ticket, padded so that R-10000 follows R-9999. */
export function recencyKey({ receivedAt, ticketNo }: Repair): string {
  return receivedAt + ticketNo.padStart(18);
}

export const newestFirst = order(recencyKey, -1);

export function listRepairs(
  repairs: ById<Repair>,
  stage: Stage | null,
): { open: Repair[]; closed: Repair[] } {
  const open: Repair[] = [];
  const closed: Repair[] = [];
  for (const repair of newestFirst(repairs)) {
    if (!stage || repair.stage === stage) (isClosed(repair) ? closed : open).push(repair);
  }
  return { open, closed };
}

export const countStages = cached((repairs: ById<Repair>): Record<Stage, number> => {
  const counts = { Received: 0, Inspection: 0, Repairing: 0, Delivered: 0 };
  repairs.forEach((repair) => counts[repair.stage]++);
  return counts;
});

/** A few jobs out of many, newest first, without sorting the rest. */
export function repairsWhere(
  repairs: ById<Repair>,
  isWanted: (repair: Repair) => boolean,
): Repair[] {
  return sortedBy(Array.from(repairs.values()).filter(isWanted), recencyKey, -1);
}

export function repairsLinkedTo(repairs: ById<Repair>, warrantyId: string): Repair[] {
  return repairsWhere(repairs, (repair) => repair.warrantyId === warrantyId);
}
