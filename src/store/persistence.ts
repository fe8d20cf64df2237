import type { Checkpoint } from '@/domain/batches';
import { applyChange, eraseAll, type Change } from '@/domain/ledger';
import type { Ledger, Stamp } from '@/domain/model';
import { StoreTrouble } from '@/storage/format';
import { loadDocument } from '@/storage/load';
import { salvageDocument } from '@/storage/salvage';
import { documentWriter, resetDocument, type SaveDocument } from '@/storage/writer';

import { createQueue } from './queue';
import type { StateStore, StoreNeeds } from './state';

/** Works out a change from the ledger as it is when its turn comes. Null means nothing to do. */
type Rule<Outcome extends Change | null> = (ledger: Ledger, stamp: Stamp) => Outcome;

export interface Persistence {
  load: () => Promise<void>;
  /** Writes first and publishes after, so a failed save changes nothing. */
  commit: <Outcome extends Change | null>(
    rule: Rule<Outcome>,
    checkpoint?: Checkpoint,
  ) => Promise<Outcome>;
  /** Gives up on a store that will not load. */
  reset: () => Promise<void>;
}

export function createPersistence(
  state: StateStore,
  { storage, now, newId }: StoreNeeds,
): Persistence {
  const inTurn = createQueue();
  let save: SaveDocument | null = null;

  async function load(): Promise<void> {
    if (save) return;
    try {
      const loaded = await loadDocument(storage);
      // After a failed read iOS answers null, which must not pass for a fresh install.
      if (loaded.root === null && state.getState().phase !== 'loading') return;
      save = documentWriter(storage, loaded, newId);
      state.setState({ ...loaded.ledger, phase: 'ready' });
    } catch (error) {
      state.setState({ phase: error instanceof StoreTrouble ? error.trouble : 'unreadable' });
    }
  }

  return {
    load: () => inTurn(load),

    commit: (rule, checkpoint) =>
      inTurn(async () => {
        if (!save) throw new Error('The store is not open');
        const change = rule(state.getState(), { at: now().toISOString(), newId });
        if (!change) return change;
        const next = applyChange(state.getState(), change);
        await save(next, change, checkpoint);
        state.setState(next);
        return change;
      }),

    reset: () =>
      inTurn(async () => {
        if (save) return;
        const readable = await salvageDocument(storage);
        await resetDocument(storage, applyChange(readable, eraseAll(readable)));
        await load();
      }),
  };
}
