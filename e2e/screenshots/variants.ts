import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from 'dev/scripts/python';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results/screenshots');

const PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 640, insets: { top: 20, bottom: 0 } };

const VARIANTS = [
  { name: 'light-390', colorScheme: 'light', ...PHONE },
  { name: 'dark-390', colorScheme: 'dark', ...PHONE },
  { name: 'light-320', colorScheme: 'light', ...SMALL_PHONE },
  { name: 'dark-320', colorScheme: 'dark', ...SMALL_PHONE },
  { name: 'tall-320', colorScheme: 'light', ...SMALL_PHONE, height: 1400 },
] as const;

const VARIANT_PATTERN = new RegExp(process.env.VARIANT ?? '');

/** Takes screenshots until two in succession are equal. */
async function saveStableScreenshot(page: Page, filePath: string) {
  let previousImage: Buffer | undefined;
  async function checkStability() {
    const image = await page.screenshot({ path: filePath });
    const isStable = previousImage?.equals(image);
    previousImage = image;
    return isStable;
  }
  await expect.poll(checkStability, { intervals: [50] }).toBe(true);
}

/** Saves `page` as `<variant>/<name>.png` for each variant. */
export async function captureVariants(page: Page, name: string) {
  const devTools = await page.context().newCDPSession(page);
  for (const variant of VARIANTS) {
    if (VARIANT_PATTERN.test(variant.name)) {
      const { width, height, insets, colorScheme } = variant;
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme });
      const filePath = path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`);
      await saveStableScreenshot(page, filePath);
    }
  }
}
