import { isJsonObject, type JsonObject } from '@/domain/json';
import {
  SCHEMA_VERSION,
  type Ledger,
  type Repair,
  type Settings,
  type Warranty,
} from '@/domain/model';
import { DEFAULT_SETTINGS } from '@/domain/settings';

export const ROOT_KEY = 'covermend';
export const PAGE_PREFIX = 'covermend:page:';

// iOS keeps values of up to 1,024 characters inline and longer ones in files, and loses a key
// that crosses that line during a kill. Padding keeps the root on one side of it.
const SHORTEST_ROOT = 1100;

export interface PageRecords {
  warranties: Warranty[];
  repairJobs: Repair[];
}

export interface Root {
  settings: Settings;
  permissionAsked: boolean;
  /** The records of a store that fits on one page, or else the keys of its pages. */
  content: { page: PageRecords } | { pageKeys: string[] };
}

export type Trouble = 'unreadable' | 'damaged' | 'newer';

export class StoreTrouble extends Error {
  constructor(readonly trouble: Trouble) {
    super(`The stored document is ${trouble}`);
  }
}

export const isPageKey = (key: unknown): key is string =>
  typeof key === 'string' && key.startsWith(PAGE_PREFIX);

export function rootText({ settings, permissionAsked }: Ledger, content: Root['content']): string {
  const root = { schemaVersion: SCHEMA_VERSION, settings, permissionAsked, ...content };
  return JSON.stringify(root).padEnd(SHORTEST_ROOT);
}

/** Text that is missing or is no JSON object reads as an object without fields. */
export function fieldsOf(text: string | null | undefined): JsonObject {
  try {
    const value: unknown = JSON.parse(text ?? '');
    return isJsonObject(value) ? value : {};
  } catch {
    return {};
  }
}

function isRecordList(list: unknown, listField: string): boolean {
  return (
    Array.isArray(list) &&
    list.every(
      (record: JsonObject | null) =>
        typeof record?.id === 'string' && Array.isArray(record[listField]),
    )
  );
}

// Only the structure is checked. Field rules ran when the records came in.
function isPage(value: unknown): value is PageRecords {
  return (
    isJsonObject(value) &&
    isRecordList(value.warranties, 'notificationIds') &&
    isRecordList(value.repairJobs, 'history')
  );
}

export function parsePage(text: string | null | undefined): PageRecords {
  const page = fieldsOf(text);
  if (!isPage(page)) throw new StoreTrouble('damaged');
  return page;
}

export function parseRoot(text: string): Root {
  const { schemaVersion, settings, permissionAsked, page, pageKeys } = fieldsOf(text);
  if (typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION)
    throw new StoreTrouble('newer');
  if (schemaVersion !== SCHEMA_VERSION || !isJsonObject(settings))
    throw new StoreTrouble('damaged');

  const header = {
    settings: { ...DEFAULT_SETTINGS, ...settings },
    permissionAsked: permissionAsked === true,
  };
  if (isPage(page)) return { ...header, content: { page } };
  if (Array.isArray(pageKeys) && pageKeys.length > 0 && pageKeys.every(isPageKey)) {
    return { ...header, content: { pageKeys } };
  }
  throw new StoreTrouble('damaged');
}
