import { existing, type Change } from '../ledger';
import type { Ledger, Repair, Stage, Stamp } from '../model';
import type { RepairDetails } from './schema';
import { isClosed, stageAfter, type Step } from './stages';
import { ticketFor } from './tickets';

export interface StageMove {
  /** The stage the person was looking at. If the job has left it, the move has been made. */
  from: Stage;
  step: Step;
  note: string;
}

/** Edits the job that has this id, or adds one with its ticket and its first event. */
export function putRepair(
  ledger: Ledger,
  id: string,
  details: RepairDetails,
  { at, newId }: Stamp,
): Change {
  const isLinked = details.warrantyId !== null && ledger.warranties.has(details.warrantyId);
  const fields = { ...details, warrantyId: isLinked ? details.warrantyId : null };

  const edited = ledger.repairs.get(id);
  if (edited) return { repairs: { put: [{ ...edited, ...fields, updatedAt: at }] } };

  const { nextTicketSeq } = ledger.settings;
  const added: Repair = {
    id,
    ticketNo: ticketFor(nextTicketSeq),
    ...fields,
    stage: 'Received',
    deliveredAt: null,
    createdAt: at,
    updatedAt: at,
    history: [{ id: newId(), repairId: id, fromStage: null, toStage: 'Received', note: '', at }],
  };
  return { repairs: { put: [added] }, settings: { nextTicketSeq: nextTicketSeq + 1 } };
}

/** Null when there is nothing to do: a second tap, or a step past either end. */
export function moveRepair(
  ledger: Ledger,
  id: string,
  { from, step, note }: StageMove,
  { at, newId }: Stamp,
): Change | null {
  const repair = existing(ledger.repairs, id);
  const stage = stageAfter(from, step);
  if (repair.stage !== from || !stage) return null;

  const moved: Repair = {
    ...repair,
    stage,
    deliveredAt: isClosed({ stage }) ? (repair.deliveredAt ?? at) : null,
    updatedAt: at,
    history: [
      ...repair.history,
      { id: newId(), repairId: id, fromStage: from, toStage: stage, note, at },
    ],
  };
  return { repairs: { put: [moved] } };
}
