import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { TODAY } from './testData';

// react-native-paper requests the native animation driver, which a browser does not have.
const NATIVE_DRIVER_WARNING = 'Animated: `useNativeDriver` is not supported';

/** Every test also fails on an uncaught error, a console error or warning, or a cross-origin request. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, context, baseURL }, runTest) => {
    const errors: string[] = [];
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:')
        errors.push(`Cross-origin request to ${request.url()}`);
    });
    context.on('weberror', (error) => errors.push(String(error.error().stack)));
    context.on('console', (message) => {
      const isErrorOrWarning = ['error', 'warning'].includes(message.type());
      if (isErrorOrWarning && !message.text().startsWith(NATIVE_DRIVER_WARNING))
        errors.push(message.text());
    });
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.clock.install({ time: `${TODAY}T15:00:00Z` });

    await runTest(new AppDriver(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
