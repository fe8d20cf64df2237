import { withHistory } from '@/domain/backup/histories';
import { readEvent, readJob, readSettings, readWarranty } from '@/domain/backup/records';
import { UNWATCHED, type Checkpoint } from '@/domain/batches';
import { isJsonObject, type JsonObject } from '@/domain/json';
import type { Ledger, Repair, Warranty } from '@/domain/model';
import { sequenceAfter } from '@/domain/repair/tickets';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { KeyValueStorage } from '@/services/storage';

import { fieldsOf, isPageKey, ROOT_KEY } from './format';

function orNull<T>(read: () => T): T | null {
  try {
    return read();
  } catch {
    return null;
  }
}

function listIn(holder: unknown, field: string): unknown[] {
  const list = isJsonObject(holder) ? holder[field] : null;
  return Array.isArray(list) ? list : [];
}

function readRepair(raw: unknown, index: number): Repair {
  const job = readJob(raw, index);
  const history = listIn(raw, 'history').map(readEvent);
  return withHistory(
    job,
    history.map((event) => ({ ...event, repairId: job.id })),
  );
}

function keepNewest<T extends Warranty | Repair>(
  kept: Map<string, T>,
  found: unknown[],
  read: (raw: unknown, index: number) => T,
): void {
  found.forEach((raw, index) => {
    const record = orNull(() => read(raw, index));
    if (!record) return;
    const rival = kept.get(record.id);
    if (!rival || Date.parse(record.updatedAt) > Date.parse(rival.updatedAt))
      kept.set(record.id, record);
  });
}

/**
 * Gathers every record that can still be read, from listed and unlisted pages alike. Each has to
 * pass the import's rules, so that an export of the result can be imported.
 */
export async function salvageDocument(
  storage: KeyValueStorage,
  checkpoint: Checkpoint = UNWATCHED,
): Promise<Ledger> {
  // One key at a time, because one bad value fails a read of several.
  const readFields = async (key: string): Promise<JsonObject> =>
    fieldsOf((await storage.read([key]).catch(() => []))[0]);

  const warranties = new Map<string, Warranty>();
  const repairs = new Map<string, Repair>();
  const gather = (page: unknown): void => {
    keepNewest(warranties, listIn(page, 'warranties'), readWarranty);
    keepNewest(repairs, listIn(page, 'repairJobs'), readRepair);
  };

  const root = await readFields(ROOT_KEY);
  gather(root.page);
  const storedKeys = await storage.listKeys().catch(() => []);
  const pageKeys = Array.from(new Set(listIn(root, 'pageKeys').concat(storedKeys))).filter(
    isPageKey,
  );
  for (const [index, key] of pageKeys.entries()) {
    gather(await readFields(key));
    await checkpoint((index + 1) / pageKeys.length);
  }

  const settings = orNull(() => readSettings(root.settings)) ?? DEFAULT_SETTINGS;
  const nextTicketSeq = Math.max(
    settings.nextTicketSeq,
    sequenceAfter(Array.from(repairs.values())),
  );
  return {
    warranties,
    repairs,
    settings: { ...settings, nextTicketSeq },
    permissionAsked: root.permissionAsked === true,
  };
}
