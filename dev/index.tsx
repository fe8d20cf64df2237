import { registerRootComponent } from 'expo';

import { App } from '@/App';
import type { Reminder } from '@/domain/reminders';
import type { Services } from '@/services';

import { FakeScheduler } from '../test/fakes/scheduler';
import { seededOnce } from './records/seed';
import { BrowserDateTimeInput } from './standIns/BrowserDateTimeInput';
import { browserFiles, browserPrinter } from './standIns/files';
import { readBrowserLocale } from './standIns/locale';
import { browserStorage } from './standIns/storage';

declare global {
  interface Window {
    pendingReminders: () => Reminder[];
  }
}

const address = new URLSearchParams(location.search);
const dataSet = address.get('data') ?? 'sample';
const permission = address.get('permission') === 'denied' ? 'denied' : 'granted';

const scheduler = new FakeScheduler({ answer: permission, permission });
window.pendingReminders = () => scheduler.pending();

const services: Services = {
  storage: seededOnce(browserStorage(dataSet), dataSet),
  scheduler,
  files: browserFiles,
  printer: browserPrinter,
  DateTimeInput: BrowserDateTimeInput,
  readLocale: readBrowserLocale,
  applyAppearance(choice) {
    const scheme = choice === 'system' ? 'light dark' : choice;
    document.documentElement.style.colorScheme = scheme;
    // The page reads this before the app has loaded, so that it starts in the right colour.
    localStorage.setItem(`color-scheme:${dataSet}`, scheme);
  },
};

registerRootComponent(() => <App services={services} />);
