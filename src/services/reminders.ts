export type Permission = 'granted' | 'denied';

export interface ReminderScheduler {
  /** Shows the system's question, where the system still allows that. */
  requestPermission: () => Promise<Permission>;
  /** Never asks. A permission that was not asked for yet reads as denied. */
  readPermission: () => Promise<Permission>;
  /** Replaces whatever is pending under `id`, and returns it. */
  schedule: (
    warrantyId: string | null,
    date: Date,
    title: string,
    body: string,
    id: string,
  ) => Promise<string>;
  cancel: (ids: readonly string[]) => Promise<void>;
  listPendingIds: () => Promise<string[]>;
  /** Also reports the tap that started the app. Returns the call that stops listening. */
  onTap: (listener: (warrantyId: string) => void) => () => void;
  openSystemSettings: () => Promise<void>;
}
