import { render } from '@testing-library/react-native';

import { App } from '@/App';
import type { Repair, Settings, Warranty } from '@/domain/model';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { Services } from '@/services';
import { DeviceDateTimeInput } from '@/services/device/DeviceDateTimeInput';

import { FakeFiles, FakePrinter } from '../fakes/files';
import { FakeScheduler } from '../fakes/scheduler';
import { createRepair, US_LOCALE } from '../support/records';
import { createStorage } from '../support/store';
import { flushTransitions, openSection, pressButton } from './userActions';

interface RenderOptions {
  warranties?: Warranty[];
  repairs?: Repair[];
  settings?: Partial<Settings>;
  /** Overrides the default fakes. */
  services?: Partial<Services>;
}

/** Renders the whole app on stored records and waits until its first screen is shown. */
export async function renderApp({
  warranties = [],
  repairs = [],
  settings,
  services,
}: RenderOptions = {}) {
  const storage = await createStorage({
    warranties,
    repairs,
    settings: { ...DEFAULT_SETTINGS, ...settings },
  });
  render(
    <App
      services={{
        storage,
        scheduler: new FakeScheduler(),
        files: new FakeFiles(),
        printer: new FakePrinter(),
        DateTimeInput: DeviceDateTimeInput,
        readLocale: () => US_LOCALE,
        applyAppearance: () => undefined,
        ...services,
      }}
    />,
  );
  await flushTransitions();
  return { storage };
}

/** Renders the app with job R-0001 for Dana Example, +14155550132, and opens its detail screen. */
export async function renderRepairDetail(services?: Partial<Services>) {
  const app = await renderApp({ repairs: [createRepair()], services });
  await openSection('Repairs');
  await pressButton(/^R-0001/);
  return app;
}
