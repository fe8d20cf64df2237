import type { Change } from '../ledger';
import type { ById, Ledger, Repair } from '../model';
import { sequenceAfter, ticketFor } from '../repair/tickets';
import type { Backup } from './backup';

/** What happens to a record that both the file and the phone have. */
export type OnConflict = 'replace' | 'keepMine';

export interface RecordCounts {
  warranties: number;
  repairs: number;
}

export interface Renumbering {
  from: string;
  to: string;
}

export interface ImportSummary {
  added: RecordCounts;
  /** Replaced or kept, as `onConflict` says. */
  known: RecordCounts;
  onConflict: OnConflict;
  renumbered: Renumbering[];
  tookSettings: boolean;
}

export function countKnown(ledger: Ledger, backup: Backup): RecordCounts {
  return {
    warranties: backup.warranties.filter(({ id }) => ledger.warranties.has(id)).length,
    repairs: backup.repairs.filter(({ id }) => ledger.repairs.has(id)).length,
  };
}

/** An event id that another job on the phone uses would make the next export unreadable. */
function withOwnEventIds(incoming: Repair[], local: ById<Repair>, newId: () => string): Repair[] {
  const owners = new Map<string, string>();
  local.forEach(({ id, history }) => history.forEach((event) => owners.set(event.id, id)));
  return incoming.map((repair) => ({
    ...repair,
    history: repair.history.map((event) =>
      (owners.get(event.id) ?? repair.id) === repair.id ? event : { ...event, id: newId() },
    ),
  }));
}

export function mergeBackup(
  ledger: Ledger,
  backup: Backup,
  onConflict: OnConflict,
  newId: () => string,
): Change & { summary: ImportSummary } {
  const wanted = <T extends { id: string }>(incoming: T[], local: ById<T>): T[] =>
    onConflict === 'replace' ? incoming : incoming.filter(({ id }) => !local.has(id));

  let nextTicketSeq = Math.max(
    ledger.settings.nextTicketSeq,
    backup.settings.nextTicketSeq,
    sequenceAfter(backup.repairs),
  );
  const taken = new Set(Array.from(ledger.repairs.values(), (repair) => repair.ticketNo));
  const renumbered: Renumbering[] = [];
  const freeTicket = (from: string): string => {
    const to = taken.has(from) ? ticketFor(nextTicketSeq++) : from;
    if (to !== from) renumbered.push({ from, to });
    taken.add(to);
    return to;
  };

  const warrantiesInFile = new Set(backup.warranties.map(({ id }) => id));
  const liveLink = (id: string | null): string | null =>
    id !== null && (warrantiesInFile.has(id) || ledger.warranties.has(id)) ? id : null;

  const repairs = wanted(backup.repairs, ledger.repairs).map((repair) => ({
    ...repair,
    ticketNo: ledger.repairs.get(repair.id)?.ticketNo ?? freeTicket(repair.ticketNo),
    warrantyId: liveLink(repair.warrantyId),
  }));

  const known = countKnown(ledger, backup);
  const added = {
    warranties: backup.warranties.length - known.warranties,
    repairs: backup.repairs.length - known.repairs,
  };
  const tookSettings = ledger.warranties.size + ledger.repairs.size === 0;
  return {
    warranties: { put: wanted(backup.warranties, ledger.warranties) },
    repairs: { put: withOwnEventIds(repairs, ledger.repairs, newId) },
    settings: { ...(tookSettings && backup.settings), nextTicketSeq },
    summary: { added, known, onConflict, renumbered, tookSettings },
  };
}
