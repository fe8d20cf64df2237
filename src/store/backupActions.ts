import { backupOf, type Backup } from '@/domain/backup/backup';
import {
  countKnown,
  mergeBackup,
  type ImportSummary,
  type OnConflict,
  type RecordCounts,
} from '@/domain/backup/merge';
import { readBackup, type ChosenFile } from '@/domain/backup/read';
import { backupFileName, writeBackup } from '@/domain/backup/write';
import { share, type Checkpoint } from '@/domain/batches';
import { localDate } from '@/domain/dates';
import type { Ledger } from '@/domain/model';
import { salvageDocument } from '@/storage/salvage';

import { paced, type OnProgress } from './pacing';
import type { Persistence } from './persistence';
import type { ReminderSync } from './reminderSync';
import type { StateStore, StoreNeeds } from './state';

export interface CheckedBackup {
  backup: Backup;
  /** How many of its records the phone already has. */
  known: RecordCounts;
}

export interface BackupActions {
  exportBackup: (onProgress: OnProgress) => Promise<void>;
  /** Exports what can be read of a store that will not load. With nothing readable, no file is made. */
  exportReadable: (onProgress: OnProgress) => Promise<RecordCounts>;
  /** Changes nothing. Rejects with `BackupRefused` for a file that cannot be imported. */
  checkBackup: (file: ChosenFile, onProgress: OnProgress) => Promise<CheckedBackup>;
  importBackup: (
    backup: Backup,
    onConflict: OnConflict,
    onProgress: OnProgress,
  ) => Promise<ImportSummary>;
}

export function createBackupActions(
  state: StateStore,
  { commit }: Persistence,
  { sync, askOnceAndSync }: ReminderSync,
  { storage, files, now }: StoreNeeds,
): BackupActions {
  async function shareLedger(ledger: Ledger, checkpoint: Checkpoint): Promise<void> {
    const text = await writeBackup(backupOf(ledger), now().toISOString(), checkpoint);
    await files.shareJson(backupFileName(localDate(now())), text);
  }

  return {
    exportBackup: (onProgress) => shareLedger(state.getState(), paced(onProgress)),

    async exportReadable(onProgress) {
      const checkpoint = paced(onProgress);
      const readable = await salvageDocument(storage, share(checkpoint, 0, 0.8));
      const counts = { warranties: readable.warranties.size, repairs: readable.repairs.size };
      if (counts.warranties + counts.repairs > 0)
        await shareLedger(readable, share(checkpoint, 0.8, 1));
      return counts;
    },

    async checkBackup(file, onProgress) {
      const backup = await readBackup(file, paced(onProgress));
      return { backup, known: countKnown(state.getState(), backup) };
    },

    async importBackup(backup, onConflict, onProgress) {
      const { summary, warranties } = await commit(
        (ledger, { newId }) => mergeBackup(ledger, backup, onConflict, newId),
        paced(onProgress),
      );
      void (warranties?.put?.some((warranty) => warranty.reminderEnabled)
        ? askOnceAndSync()
        : sync());
      return summary;
    },
  };
}
