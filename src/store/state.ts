import type { StoreApi } from 'zustand/vanilla';

import type { DeviceLocale } from '@/domain/countries';
import type { CalendarDate, Ledger } from '@/domain/model';
import type { Services } from '@/services';
import type { Permission } from '@/services/reminders';
import type { Trouble } from '@/storage/format';

export interface AppState extends Ledger {
  /** Nothing is written unless this is `ready`. */
  phase: 'loading' | 'ready' | Trouble;
  /** Renewed each minute while the app is open. */
  now: Date;
  today: CalendarDate;
  locale: DeviceLocale;
  /** Null until the phone has answered. */
  permission: Permission | null;
}

export type StateStore = StoreApi<AppState>;

export interface StoreNeeds extends Pick<
  Services,
  'storage' | 'scheduler' | 'files' | 'readLocale'
> {
  now: () => Date;
  newId: () => string;
}

/** Android reports "denied" before it has ever asked, so the answer counts only after asking. */
export function isPermissionDenied({ permissionAsked, permission }: AppState): boolean {
  return permissionAsked && permission === 'denied';
}
