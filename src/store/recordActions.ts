import { eraseAll } from '@/domain/ledger';
import type { Settings } from '@/domain/model';
import { moveRepair, putRepair, type StageMove } from '@/domain/repair/changes';
import type { RepairDetails } from '@/domain/repair/schema';
import { putWarranty, removeWarranty } from '@/domain/warranty/changes';
import type { WarrantyDetails } from '@/domain/warranty/schema';

import type { Persistence } from './persistence';
import type { ReminderSync } from './reminderSync';
import type { StoreNeeds } from './state';

/** Each rejects when the write fails, and then nothing has changed. */
export interface RecordActions {
  /** A form keeps one id for as long as it is open, so saving twice gives one record. */
  saveWarranty: (id: string, details: WarrantyDetails) => Promise<void>;
  deleteWarranty: (id: string) => Promise<void>;
  saveRepair: (id: string, details: RepairDetails) => Promise<void>;
  moveStage: (id: string, move: StageMove) => Promise<void>;
  deleteRepair: (id: string) => Promise<void>;
  changeSettings: (settings: Partial<Settings>) => Promise<void>;
  deleteEverything: () => Promise<void>;
}

const REMINDER_SETTINGS: readonly (keyof Settings)[] = [
  'soonWindowDays',
  'reminderTime',
  'notificationsEnabled',
];

export function createRecordActions(
  { commit }: Persistence,
  { sync, askOnceAndSync }: ReminderSync,
  { files }: StoreNeeds,
): RecordActions {
  return {
    async saveWarranty(id, details) {
      await commit((ledger, stamp) => putWarranty(ledger, id, details, stamp));
      void (details.reminderEnabled ? askOnceAndSync() : sync());
    },

    async deleteWarranty(id) {
      await commit((ledger, stamp) => removeWarranty(ledger, id, stamp));
      void sync();
    },

    async saveRepair(id, details) {
      await commit((ledger, stamp) => putRepair(ledger, id, details, stamp));
    },

    async moveStage(id, move) {
      await commit((ledger, stamp) => moveRepair(ledger, id, move, stamp));
    },

    async deleteRepair(id) {
      await commit(() => ({ repairs: { remove: [id] } }));
    },

    async changeSettings(changed) {
      await commit(({ settings }) => ({
        settings: {
          ...changed,
          nextTicketSeq: Math.max(settings.nextTicketSeq, changed.nextTicketSeq ?? 0),
        },
      }));
      if (changed.notificationsEnabled) void askOnceAndSync();
      else if (REMINDER_SETTINGS.some((name) => name in changed)) void sync();
    },

    async deleteEverything() {
      // Copies go first: if they cannot, the person is told and can try again.
      await files.clearCopies();
      await commit(eraseAll);
      void sync();
    },
  };
}
