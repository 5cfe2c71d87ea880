import { readFileSync } from 'node:fs';

import { expect, type Page, type Request, test } from '@playwright/test';

import {
  type AccountName,
  getStorageStatePath,
  isDataRequest,
} from './accounts';
import {
  EMPTY_SCENES,
  LIST_SCENES,
  MANAGER_SCENES,
  SALESPERSON_SCENES,
  type Scenes,
  SIGNED_OUT_SCENES,
  TRANSFER_SCENES,
} from './scenes';
import { goOffline, runStep } from './steps';
import { applyFirstVariant, captureVariants } from './variants';

type State = 'loaded' | 'empty' | 'loading' | 'error' | 'offline';

const SERVER_ERROR = { status: 500, json: { code: 'internal_error' } };

/** Returns a function that waits until no request of `page` is in flight. */
function trackRequests(page: Page): () => Promise<void> {
  const requests = new Set<Request>();
  page.on('request', request => requests.add(request));
  page.on('requestfinished', request => requests.delete(request));
  page.on('requestfailed', request => requests.delete(request));
  return async () => {
    await expect(
      page.getByRole('progressbar', { name: 'Loading' }),
    ).toHaveCount(0);
    await expect.poll(() => requests.size).toBe(0);
  };
}

function declareScenes(
  accountName: AccountName,
  scenes: Scenes,
  {
    state = 'loaded',
    isSignedIn = true,
  }: { state?: State; isSignedIn?: boolean } = {},
) {
  for (const [sceneName, steps] of Object.entries(scenes)) {
    const name = state === 'loaded' ? sceneName : `${sceneName}-${state}`;
    test(name, async ({ browser }) => {
      const storageState = JSON.parse(
        readFileSync(getStorageStatePath(accountName), 'utf8'),
      );
      const page = await browser.newPage({
        storageState: isSignedIn ? storageState : undefined,
        permissions: ['geolocation'],
        geolocation: { latitude: 42.36, longitude: -71.06 },
      });
      const waitUntilLoaded = trackRequests(page);
      if (state === 'loading') {
        await page.route(isDataRequest, () => {});
      } else if (state === 'error') {
        await page.route(isDataRequest, route => route.fulfill(SERVER_ERROR));
      }
      await applyFirstVariant(page);
      await page.goto(storageState.origins[0].origin);
      await page.getByRole('heading').first().waitFor();
      if (state === 'offline') {
        await waitUntilLoaded();
        await goOffline(page);
      }
      for (const step of steps) {
        await runStep(page, step);
      }
      if (state !== 'loading') {
        await waitUntilLoaded();
      }
      await captureVariants(page, name);
      await page.close();
    });
  }
}

declareScenes('salesperson', SIGNED_OUT_SCENES, { isSignedIn: false });
declareScenes('salesperson', SALESPERSON_SCENES);
declareScenes('manager', MANAGER_SCENES);
declareScenes('newManager', EMPTY_SCENES, { state: 'empty' });
declareScenes('salesperson', TRANSFER_SCENES, { state: 'loading' });
declareScenes('salesperson', TRANSFER_SCENES, { state: 'error' });
for (const [accountName, scenes] of LIST_SCENES) {
  for (const state of ['loading', 'error', 'offline'] as const) {
    declareScenes(accountName, scenes, { state });
  }
}
