import type { Ledger, Repair, Settings, Warranty } from '../model';

/** What an export file holds. */
export interface Backup {
  settings: Settings;
  warranties: Warranty[];
  repairs: Repair[];
}

/** Its message names the cause, in words for the person who chose the file. */
export class BackupRefused extends Error {}

export function backupOf({ settings, warranties, repairs }: Ledger): Backup {
  return {
    settings,
    warranties: Array.from(warranties.values()),
    repairs: Array.from(repairs.values()),
  };
}
