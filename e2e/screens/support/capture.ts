import {join} from 'node:path';
import type {Page} from '@playwright/test';
import {expectNoAxeViolations} from '../../support/accessibility.ts';
import {test as base} from '../../support/fixtures.ts';
import {OUTPUT_DIRECTORY, writeContactSheet} from './screenshotFiles.ts';
import {
  applyVariant,
  DARK_VARIANT,
  DEFAULT_VARIANT,
  scrollToFraction,
  VARIANTS,
} from './variants.ts';

type CaptureOptions = {
  /** Scroll position, from 0 (top) to 1 (end). Left out, the screen stays where it is. */
  scrollFraction?: number;
};

const saveScreenshots = async (page: Page, name: string, {scrollFraction}: CaptureOptions) => {
  const images = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    if (scrollFraction !== undefined) await scrollToFraction(page, scrollFraction);
    images.push(await page.screenshot({path: join(OUTPUT_DIRECTORY, variant.name, `${name}.png`)}));
    if (variant === DARK_VARIANT) await expectNoAxeViolations(page, `${name} ${variant.name}`);
  }
  await writeContactSheet(name, images);
};

/** Runs in the page. A stalled request must stay pending for as long as a capture takes. */
const disableRequestTimeouts = () => {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {set: () => {}});
};

/**
 * Adds `capture(name)`, which scans the screen's current state with axe. When the
 * `savesScreenshots` option is set, it also saves that state in every variant.
 */
export const test = base.extend<{
  capture: (name: string, options?: CaptureOptions) => Promise<void>;
}>({
  capture: async ({page, savesScreenshots}, use) => {
    await page.addInitScript(disableRequestTimeouts);
    await use(async (name, options = {}) => {
      if (savesScreenshots) await saveScreenshots(page, name, options);
      await applyVariant(page, DEFAULT_VARIANT);
      await expectNoAxeViolations(page, name);
    });
  },
});
