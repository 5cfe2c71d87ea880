import path from 'node:path';

import { expect, type FileChooser, type Page } from '@playwright/test';

import { BUILD_DIRECTORY, PASSWORD } from './run';

/** Shorter than the polling interval, so only the event socket can meet it. */
export const LIVE_UPDATE = { timeout: 5_000 };

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Fills the visible text fields, which `values` names by their labels. */
export async function fillFields(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
}

/** Presses the button that opens a picker, and selects `file` in it. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Opens a screen of the More menu on the Admin tab. */
export async function openAdminScreen(page: Page, name: string) {
  await pressButton(page, 'More');
  await pressButton(page, new RegExp(`^${name}`));
}

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await fillFields(page, { 'Work e-mail': email, Password: password });
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

function isAppFile(url: URL): boolean {
  return url.pathname === '/' || url.pathname.startsWith('/assets/');
}

/**
 * Switches airplane mode. The app's own files stay available, as they do on a
 * phone, so `page.reload()` is a restart without a connection.
 */
export async function setOnline(page: Page, isOnline: boolean) {
  const context = page.context();
  if (isOnline) {
    await context.setOffline(false);
    await context.unroute(isAppFile);
  } else {
    await context.route(isAppFile, route => {
      const { pathname } = new URL(route.request().url());
      const file = pathname === '/' ? 'index.html' : pathname;
      return route.fulfill({ path: path.join(BUILD_DIRECTORY, file) });
    });
    await context.setOffline(true);
  }
}
