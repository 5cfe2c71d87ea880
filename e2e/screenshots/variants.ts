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

const SELECTED_VARIANTS = VARIANTS.filter(({ name }) =>
  name.match(process.env.VARIANT ?? ''),
);

type Variant = (typeof VARIANTS)[number];

async function applyVariant(page: Page, variant: Variant) {
  const { width, height, insets, colorScheme } = variant;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
}

/** A toast or a menu keeps the position that it had when it opened. */
export async function applyFirstVariant(page: Page) {
  const [variant] = SELECTED_VARIANTS;
  if (!variant) {
    throw new Error(`No variant matches VARIANT=${process.env.VARIANT}`);
  }
  await applyVariant(page, variant);
}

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
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  for (const variant of SELECTED_VARIANTS) {
    await applyVariant(page, variant);
    const filePath = path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`);
    await saveStableScreenshot(page, filePath);
  }
}
