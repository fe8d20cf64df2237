import { test as base, expect } from '@playwright/test';

import { AppDriver, TODAY } from './AppDriver';

/** Every test also fails on a console error or warning, and on a request that leaves the app's origin. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, context, baseURL }, run) => {
    const complaints: string[] = [];
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:')
        complaints.push(`Request to ${request.url()}`);
    });
    context.on('weberror', (error) => complaints.push(String(error.error().stack)));
    context.on('console', (message) => {
      // react-native-paper asks for the native animation driver, which a browser lacks.
      const isPapers = message.text().startsWith('Animated: `useNativeDriver` is not supported');
      if (['error', 'warning'].includes(message.type()) && !isPapers)
        complaints.push(message.text());
    });
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.clock.install({ time: `${TODAY}T15:00:00Z` });

    await run(new AppDriver(page));
    expect(complaints).toEqual([]);
  },
});

export { expect };
