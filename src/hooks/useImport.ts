import { useState } from 'react';

import { BackupRefused, type Backup } from '@/domain/backup/backup';
import type { ImportSummary, OnConflict, RecordCounts } from '@/domain/backup/merge';

import { useAlone } from './useAlone';
import { useActions, useServices } from './useApp';

const UNREADABLE = "It couldn't be read. Save a copy on this phone and choose that.";

export type ImportStep =
  | { name: 'checking' | 'saving'; done: number }
  | { name: 'refused'; cause: string }
  | { name: 'conflict'; known: RecordCounts; resolve: (onConflict: OnConflict) => void }
  | { name: 'notSaved'; retry: () => void }
  | { name: 'finished'; summary: ImportSummary };

export interface ImportFlow {
  step: ImportStep | null;
  start: () => void;
  dismiss: () => void;
}

/** Walks an import from choosing the file to its summary. */
export function useImport(): ImportFlow {
  const { files } = useServices();
  const { checkBackup, importBackup } = useActions();
  const [step, setStep] = useState<ImportStep | null>(null);
  const alone = useAlone();

  async function save(backup: Backup, onConflict: OnConflict): Promise<void> {
    const report = (done: number): void => setStep({ name: 'saving', done });
    report(0);
    try {
      setStep({ name: 'finished', summary: await importBackup(backup, onConflict, report) });
    } catch {
      setStep({ name: 'notSaved', retry: () => alone(() => save(backup, onConflict)) });
    }
  }

  async function chooseAndCheck(): Promise<void> {
    const report = (done: number): void => setStep({ name: 'checking', done });
    try {
      const file = await files.choose();
      if (!file) return;
      report(0);
      const { backup, known } = await checkBackup(file, report);
      if (known.warranties + known.repairs === 0) await save(backup, 'keepMine');
      else
        setStep({
          name: 'conflict',
          known,
          resolve: (choice) => alone(() => save(backup, choice)),
        });
    } catch (error) {
      setStep({
        name: 'refused',
        cause: error instanceof BackupRefused ? error.message : UNREADABLE,
      });
    }
  }

  return { step, start: () => alone(chooseAndCheck), dismiss: () => setStep(null) };
}
