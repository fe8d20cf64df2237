import type { Backup } from '@/domain/backup/backup';
import { mergeBackup } from '@/domain/backup/merge';
import { applyChange, EMPTY_LEDGER } from '@/domain/ledger';
import type { KeyValueStorage } from '@/services/storage';
import { documentWriter } from '@/storage/writer';

/** Writes records as an import onto a fresh install would. */
export function storeRecords(
  storage: KeyValueStorage,
  records: Backup,
  newId: () => string,
): Promise<void> {
  const change = mergeBackup(EMPTY_LEDGER, records, 'replace', newId);
  const save = documentWriter(storage, { ledger: EMPTY_LEDGER, pages: [], root: null }, newId);
  return save(applyChange(EMPTY_LEDGER, change), change);
}
