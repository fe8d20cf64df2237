import { mapInBatches, share, UNWATCHED, type Checkpoint } from '../batches';
import { isJsonObject, type JsonObject } from '../json';
import { SCHEMA_VERSION } from '../model';
import { BackupRefused, type Backup } from './backup';
import { historiesByJob, withHistory } from './histories';
import { quoted, readEvent, readJob, readSettings, readWarranty } from './records';

const LARGEST_FILE_MB = 100;
const SLICE_BYTES = 128 * 1024;

export interface ChosenFile {
  /** Null when the system does not say. */
  size: number | null;
  bytes: () => Promise<Uint8Array>;
}

function checkSize(size: number | null): void {
  if (size !== null && size > LARGEST_FILE_MB * 1024 * 1024) {
    throw new BackupRefused(`It is larger than ${LARGEST_FILE_MB} MB.`);
  }
}

async function orRefuse<T>(step: () => T | Promise<T>, cause: string): Promise<T> {
  try {
    return await step();
  } catch {
    throw new BackupRefused(cause);
  }
}

// On a phone Expo's TextDecoder is written in JavaScript, so a large file is fed to it in slices.
async function decode(bytes: Uint8Array, checkpoint: Checkpoint): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    parts.push(decoder.decode(bytes.subarray(start, start + SLICE_BYTES), { stream: true }));
    await checkpoint(start / bytes.length);
  }
  return parts.join('') + decoder.decode();
}

async function readDocument(file: ChosenFile, checkpoint: Checkpoint): Promise<JsonObject> {
  checkSize(file.size);
  const bytes = await file.bytes();
  checkSize(bytes.length);
  if (bytes.length === 0) throw new BackupRefused('It is empty, so it is not JSON.');
  const text = await orRefuse(() => decode(bytes, checkpoint), 'It is not UTF-8 text.');
  const document = await orRefuse(
    (): unknown => JSON.parse(text),
    'It is not JSON, or part of it is missing.',
  );

  if (!isJsonObject(document) || document.schemaVersion === undefined) {
    throw new BackupRefused('It is not a Covermend backup: it has no schemaVersion.');
  }
  if (typeof document.schemaVersion !== 'number') {
    throw new BackupRefused(
      `schemaVersion is ${quoted(document.schemaVersion)}. Use a number without quotes.`,
    );
  }
  if (document.schemaVersion !== SCHEMA_VERSION) {
    throw new BackupRefused(
      `It has format version ${quoted(document.schemaVersion)}, and this app reads version ${SCHEMA_VERSION}.`,
    );
  }
  return document;
}

function readList<T extends { id: string }>(
  document: JsonObject,
  key: string,
  read: (raw: unknown, index: number) => T,
  checkpoint: Checkpoint,
): Promise<T[]> {
  const list = document[key];
  if (!Array.isArray(list)) throw new BackupRefused(`It has no list of ${key}.`);
  const ids = new Set<string>();
  return mapInBatches(list, checkpoint, (raw: unknown, index) => {
    const record = read(raw, index);
    if (ids.has(record.id)) {
      throw new BackupRefused(
        `Entry ${index + 1} of ${key} has a duplicate id, ${quoted(record.id)}.`,
      );
    }
    ids.add(record.id);
    return record;
  });
}

/** Checks the whole file, and rejects with `BackupRefused` at the first thing that is wrong. */
export async function readBackup(
  file: ChosenFile,
  checkpoint: Checkpoint = UNWATCHED,
): Promise<Backup> {
  const document = await readDocument(file, share(checkpoint, 0, 0.15));
  const settings = readSettings(document.settings);
  const warranties = await readList(
    document,
    'warranties',
    readWarranty,
    share(checkpoint, 0.2, 0.4),
  );
  const jobs = await readList(document, 'repairJobs', readJob, share(checkpoint, 0.4, 0.7));
  const events = await readList(document, 'stageEvents', readEvent, share(checkpoint, 0.7, 0.95));
  const histories = historiesByJob(jobs, events);
  const repairs = await mapInBatches(jobs, share(checkpoint, 0.95, 1), (job) =>
    withHistory(job, histories.get(job.id) ?? []),
  );
  return { settings, warranties, repairs };
}
