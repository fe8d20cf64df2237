import type { Change } from '../ledger';
import type { Ledger, Stamp } from '../model';
import { repairsLinkedTo } from '../repair/lists';
import type { WarrantyDetails } from './schema';
import { expiryOf } from './status';

/** Adds the warranty, or edits the one that has this id. */
export function putWarranty(
  ledger: Ledger,
  id: string,
  details: WarrantyDetails,
  { at }: Stamp,
): Change {
  const { notificationIds = [], createdAt = at } = ledger.warranties.get(id) ?? {};
  const expiryDate = expiryOf(details);
  return {
    warranties: {
      put: [{ id, ...details, expiryDate, notificationIds, createdAt, updatedAt: at }],
    },
  };
}

/** Jobs that link to the warranty stay, and lose the link in the same write. */
export function removeWarranty(ledger: Ledger, id: string, { at }: Stamp): Change {
  const unlinked = repairsLinkedTo(ledger.repairs, id).map((repair) => ({
    ...repair,
    warrantyId: null,
    updatedAt: at,
  }));
  return { warranties: { remove: [id] }, repairs: { put: unlinked } };
}
