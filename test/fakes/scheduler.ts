import type { Reminder } from '@/domain/reminders';
import type { Permission, ReminderScheduler } from '@/services/reminders';

/** Keeps pending reminders in memory. */
export class FakeScheduler implements ReminderScheduler {
  /** What the system says now. Like Android, it says denied until it has asked. */
  permission: Permission;
  timesAsked = 0;
  timesScheduled = 0;
  timesSettingsOpened = 0;
  private readonly answer: Permission;
  private readonly reminders = new Map<string, Reminder>();
  private readonly listeners = new Set<(warrantyId: string) => void>();

  constructor({
    answer = 'granted',
    permission = 'denied',
  }: { answer?: Permission; permission?: Permission } = {}) {
    this.answer = answer;
    this.permission = permission;
  }

  async requestPermission(): Promise<Permission> {
    this.timesAsked++;
    return (this.permission = this.answer);
  }

  async readPermission(): Promise<Permission> {
    return this.permission;
  }

  async schedule(
    warrantyId: string | null,
    date: Date,
    title: string,
    body: string,
    id: string,
  ): Promise<string> {
    this.timesScheduled++;
    this.reminders.set(id, { id, warrantyId, date, title, body });
    return id;
  }

  async cancel(ids: readonly string[]): Promise<void> {
    ids.forEach((id) => this.reminders.delete(id));
  }

  async listPendingIds(): Promise<string[]> {
    return Array.from(this.reminders.keys());
  }

  onTap(listener: (warrantyId: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openSystemSettings(): Promise<void> {
    this.timesSettingsOpened++;
  }

  /** Soonest first. */
  pending(): Reminder[] {
    return Array.from(this.reminders.values()).sort((a, b) => a.date.getTime() - b.date.getTime());
  }

  tap(warrantyId: string): void {
    this.listeners.forEach((listener) => listener(warrantyId));
  }
}
