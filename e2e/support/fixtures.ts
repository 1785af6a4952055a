import { test as baseTest, expect } from '@playwright/test';

import { AppDriver, START_TIME } from './app-driver';

function isRemoteUrl(url: string): boolean {
  // `blob:` and `data:` URLs have an empty host name.
  return !['localhost', ''].includes(new URL(url).hostname);
}

/** Provides a fresh install. Every test fails on a console error, and on a request that leaves localhost. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ context, page }, runTest) => {
    const requestedUrls: string[] = [];
    const errors: string[] = [];
    context.on('request', (request) => requestedUrls.push(request.url()));
    // The route never connects, which also keeps Metro from reloading the page.
    await context.routeWebSocket(/./, (socket) => void requestedUrls.push(socket.url()));
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await context.clock.install({ time: START_TIME });

    const app = new AppDriver(page);
    await app.launchApp();
    await runTest(app);

    expect(requestedUrls.filter(isRemoteUrl)).toEqual([]);
    expect(errors).toEqual([]);
  },
});
