import type { Page, WebSocketRoute } from '@playwright/test';

import { getApiBaseUrl } from './fixtures';

/**
 * Returns a function that makes the API unreachable or reachable for page. Unlike the browser's offline mode,
 * it lets the page reload, as an installed app starts without a network. Call it before the first navigation.
 */
export async function installApiSwitch(page: Page) {
  const sockets: WebSocketRoute[] = [];
  let isReachable = true;

  await page.route(`${getApiBaseUrl()}/**`, (route) => (isReachable ? route.continue() : route.abort()));
  await page.routeWebSocket(/\/events$/, (socket) => {
    if (isReachable) {
      sockets.push(socket, socket.connectToServer());
    } else {
      void socket.close();
    }
  });

  return async function setApiReachable(nextIsReachable: boolean) {
    isReachable = nextIsReachable;
    await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    await page.evaluate(
      (eventName) => window.dispatchEvent(new Event(eventName)),
      isReachable ? 'online' : 'offline',
    );
  };
}

/** Waits until the asset's summary and details have both reached the device's storage. */
export async function waitUntilCached(page: Page, assetId: string) {
  await page.waitForFunction(
    (id) =>
      [':summaries:', ':details:'].every((kind) =>
        Object.entries(localStorage).some(([key, json]) => key.includes(kind) && json.includes(id)),
      ),
    assetId,
    { polling: 100 },
  );
}
