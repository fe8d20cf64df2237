import type { ChosenFile } from '@/domain/backup/read';

export interface FileExchange {
  /** Resolves when the share sheet closes, which does not say whether the file was kept. */
  shareJson: (name: string, text: string) => Promise<void>;
  /** Null when the person chooses nothing. */
  choose: () => Promise<ChosenFile | null>;
  /** Removes the copies that exports, imports and shared slips left in the cache. */
  clearCopies: () => Promise<void>;
}

export interface SlipPrinter {
  /** Also resolves when the person cancels. */
  print: (html: string) => Promise<void>;
  sharePdf: (name: string, html: string) => Promise<void>;
}
