import type { Repair, Stage, StageEvent, Timestamp, Warranty } from '@/domain/model';
import { isClosed, isNote } from '@/domain/repair/stages';
import { expiryOf } from '@/domain/warranty/status';

type WarrantySketch = Partial<Warranty> & Pick<Warranty, 'id' | 'productName' | 'purchaseDate'>;
type RepairSketch = Partial<Repair> &
  Pick<
    Repair,
    | 'id'
    | 'ticketNo'
    | 'customerName'
    | 'customerPhone'
    | 'itemDescription'
    | 'receivedAt'
    | 'createdAt'
  >;

/** What happened to a job after it was received. */
export interface Happening {
  toStage: Stage;
  at: Timestamp;
  note?: string;
}

/** Fills in a warranty's optional and derived fields. */
export function buildWarranty({ id, productName, ...sketch }: WarrantySketch): Warranty {
  const createdAt = `${sketch.purchaseDate}T12:00:00.000Z`;
  const warranty: Omit<Warranty, 'expiryDate'> = {
    id,
    productName,
    manufacturer: '',
    category: 'Other',
    modelNumber: '',
    periodValue: 1,
    periodUnit: 'years',
    imei1: null,
    imei2: null,
    serialNumber: null,
    notes: '',
    reminderEnabled: true,
    notificationIds: [],
    createdAt,
    updatedAt: createdAt,
    ...sketch,
  };
  return { ...warranty, expiryDate: expiryOf(warranty) };
}

/** Fills in a job's optional fields, and those that follow from its history. */
export function buildRepair(
  sketch: RepairSketch,
  happenings: readonly Happening[],
  newId: () => string,
): Repair {
  const repairId = sketch.id;
  let last: StageEvent = {
    id: newId(),
    repairId,
    fromStage: null,
    toStage: 'Received',
    note: '',
    at: sketch.createdAt,
  };
  const history = [last];
  for (const { toStage, note = '', at } of happenings) {
    history.push((last = { id: newId(), repairId, fromStage: last.toStage, toStage, note, at }));
  }
  const stage = last.toStage;
  return {
    warrantyId: null,
    serialOrImei: null,
    fault: '',
    estimatedCost: null,
    notes: '',
    ...sketch,
    stage,
    deliveredAt: isClosed({ stage })
      ? (history.findLast((event) => !isNote(event)) ?? last).at
      : null,
    updatedAt: last.at,
    history,
  };
}
