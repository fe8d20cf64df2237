import type { Checkpoint } from '../batches';
import { cached } from '../cache';
import type { ById, Ledger, Repair, Warranty } from '../model';
import { sortedBy } from '../ordering';
import { recencyKey } from '../repair/lists';
import { foldIdentifier } from '../text';

export interface KnownDevice {
  warranty: Warranty | undefined;
  lastRepair: Repair | undefined;
}

/** Folded forms of what users enter for a missing serial. They identify no device. */
const PLACEHOLDER_PATTERN = /^(na|no|nil|none|unknown|noserial|[0x?]+)$/;

function byIdentifier<T>(
  identifiersOf: (record: T) => (string | null)[],
): (records: ById<T>) => Map<string, T[]> {
  return cached((records: ById<T>) => {
    const index = new Map<string, T[]>();
    records.forEach((record) => {
      for (const identifier of identifiersOf(record)) {
        const key = identifier && foldIdentifier(identifier);
        if (!key) continue;
        const sharing = index.get(key);
        if (sharing) sharing.push(record);
        else index.set(key, [record]);
      }
    });
    return index;
  });
}

const warrantiesByIdentifier = byIdentifier<Warranty>((each) => [
  each.imei1,
  each.imei2,
  each.serialNumber,
]);
const repairsByIdentifier = byIdentifier<Repair>((each) => [each.serialOrImei]);

export async function preloadDeviceIndex(
  { warranties, repairs }: Ledger,
  checkpoint: Checkpoint,
): Promise<void> {
  warrantiesByIdentifier(warranties);
  await checkpoint(0.5);
  repairsByIdentifier(repairs);
}

/** The longest-running warranty with this serial or IMEI, and its latest job before `edited`. */
export function recogniseDevice(
  { warranties, repairs }: Pick<Ledger, 'warranties' | 'repairs'>,
  typed: string,
  edited?: Repair,
): KnownDevice {
  const key = foldIdentifier(typed);
  if (PLACEHOLDER_PATTERN.test(key)) return { warranty: undefined, lastRepair: undefined };
  const covers = warrantiesByIdentifier(warranties).get(key) ?? [];
  const jobs = repairsByIdentifier(repairs).get(key) ?? [];
  return {
    warranty: sortedBy(covers, (each) => each.expiryDate, -1)[0],
    lastRepair: sortedBy(jobs, recencyKey, -1).find(
      (job) => !edited || recencyKey(job) < recencyKey(edited),
    ),
  };
}
