import { Buffer } from 'node:buffer';

import type { KeyValueStorage } from '@/services/storage';

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;
const IOS_INLINE_LIMIT = 1024;

export type Phone = 'android' | 'ios';

/** `fail` rejects one call. `stop` is the app being killed during it: no later call gets through. */
export type Fault = 'fail' | 'stop';

/**
 * An in-memory map with each phone's habits. Android takes a value that it then cannot read, and
 * has a total cap. On iOS a failed write still lands, a failed read is followed by null, and a
 * value that is killed while it shrinks across 1,024 characters is lost.
 */
export class FakeStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  calls = 0;
  bytesWritten = 0;
  capacity = Infinity;
  rejectsWrites = false;
  rejectsReads = false;
  private fault: { kind: Fault; call: number } | null = null;
  private hasFailedRead = false;

  constructor(
    readonly phone: Phone = 'android',
    values: Iterable<[string, string]> = [],
  ) {
    this.values = new Map(values);
  }

  /** What the next launch finds. */
  afterRestart() {
    return new FakeStorage(this.phone, this.values);
  }

  /** `callsFromNow` is 1 for the very next call. */
  inject(kind: Fault, callsFromNow: number) {
    this.fault = { kind, call: this.calls + callsFromNow };
  }

  bytesStored() {
    return [...this.values.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
  }

  async read(keys: readonly string[]) {
    if (this.isFaulty() || this.rejectsReads) {
      this.hasFailedRead = true;
      throw new Error('Read failed');
    }
    return keys.map((key) => {
      const value = this.visible().get(key) ?? null;
      if (this.phone === 'android' && value && Buffer.byteLength(value) > ANDROID_READ_LIMIT) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    });
  }

  async write(key: string, value: string) {
    const isFaulty = this.isFaulty();
    const old = this.values.get(key) ?? '';
    if (this.rejectsWrites) throw new Error('Write failed');
    if (this.capacity < Infinity) {
      const needed = this.bytesStored() - Buffer.byteLength(old) + Buffer.byteLength(value);
      if (needed > this.capacity) throw new Error('Database or disk is full');
    }
    if (!isFaulty || this.phone === 'ios') this.values.set(key, value);
    if (isFaulty) {
      const shrinksAcross = old.length > IOS_INLINE_LIMIT && value.length <= IOS_INLINE_LIMIT;
      if (this.phone === 'ios' && this.fault?.kind === 'stop' && shrinksAcross)
        this.values.delete(key);
      throw new Error('Write failed');
    }
    this.bytesWritten += Buffer.byteLength(value);
  }

  async remove(keys: readonly string[]) {
    if (keys.length === 0) throw new Error('Expected a list of keys');
    const isFaulty = this.isFaulty();
    keys.slice(0, isFaulty ? keys.length / 2 : undefined).forEach((key) => this.values.delete(key));
    if (isFaulty) throw new Error('Remove failed');
  }

  async listKeys() {
    if (this.isFaulty()) throw new Error('Listing failed');
    return [...this.visible().keys()];
  }

  private visible() {
    return this.phone === 'ios' && this.hasFailedRead ? new Map<string, string>() : this.values;
  }

  private isFaulty() {
    this.calls++;
    if (this.fault?.kind === 'stop' && this.calls > this.fault.call)
      throw new Error('The app was stopped');
    return this.calls === this.fault?.call;
  }
}
