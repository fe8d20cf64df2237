import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import { localDate } from '@/domain/dates';
import { EMPTY_LEDGER } from '@/domain/ledger';

import { createBackupActions, type BackupActions } from './backupActions';
import { createPersistence } from './persistence';
import { createRecordActions, type RecordActions } from './recordActions';
import { createReminderSync } from './reminderSync';
import type { AppState, StateStore, StoreNeeds } from './state';

export interface Actions extends RecordActions, BackupActions {
  /** Loads the records, at launch or as another try from the recovery screen. */
  open: () => Promise<void>;
  startOver: () => Promise<void>;
  checkClock: () => void;
  /** Catches up with what may have changed in the background: date, locale and permission. */
  resume: () => Promise<void>;
  askForReminders: () => Promise<void>;
}

export interface AppStore {
  state: StateStore;
  actions: Actions;
}

export function createAppStore(needs: StoreNeeds): AppStore {
  const readClock = (now = needs.now()): Pick<AppState, 'now' | 'today'> => ({
    now,
    today: localDate(now),
  });
  const state = createStore<AppState>(() => ({
    ...EMPTY_LEDGER,
    phase: 'loading',
    ...readClock(),
    locale: needs.readLocale(),
    permission: null,
  }));
  const persistence = createPersistence(state, needs);
  const reminders = createReminderSync(state, persistence, needs);
  const checkClock = (): void => state.setState(readClock());

  const actions: Actions = {
    ...createRecordActions(persistence, reminders, needs),
    ...createBackupActions(state, persistence, reminders, needs),
    checkClock,
    askForReminders: reminders.askOnceAndSync,

    async open() {
      await persistence.load();
      void reminders.sync();
    },

    async startOver() {
      await persistence.reset();
      void reminders.sync();
    },

    resume() {
      checkClock();
      const locale = needs.readLocale();
      if (!shallow(locale, state.getState().locale)) state.setState({ locale });
      return reminders.sync();
    },
  };
  return { state, actions };
}
