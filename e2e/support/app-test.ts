import { test as baseTest, expect } from '@playwright/test';

import { collectConsoleProblems, createDeviceEntries, createStorageState } from './app-page';
import { describeLeak, isLocalUrl, type OutgoingMessage } from './network-leaks';

/** Words of the camera page that occur in no file name. */
const CONTENT_WORDS = ['visitor', 'parking', 'garage', 'permit'];

const STORED_VALUES = { settings: { onboarded: true } };

/** A test whose default device and device `b` are onboarded. A leak or a console problem fails it. */
export const test = baseTest.extend({
  storageState: createStorageState([
    ...createDeviceEntries(STORED_VALUES),
    ...createDeviceEntries(STORED_VALUES, 'b'),
  ]),
  async context({ context }, runTest) {
    const problems = collectConsoleProblems(context);
    function checkMessage(message: OutgoingMessage): void {
      const leak = describeLeak(message, CONTENT_WORDS);
      if (leak) problems.push(leak);
    }

    context.on('request', (request) =>
      checkMessage({ url: request.url(), body: request.postData() }),
    );
    await context.route(
      (url) => !isLocalUrl(url.href),
      (route) => route.abort(),
    );
    // No socket reaches a server, which also keeps Fast Refresh from reloading the page.
    await context.routeWebSocket(/./, (socket) => {
      checkMessage({ url: socket.url(), body: null });
      socket.onMessage((message) => checkMessage({ url: socket.url(), body: String(message) }));
    });

    await runTest(context);
    expect(problems).toEqual([]);
  },
});
