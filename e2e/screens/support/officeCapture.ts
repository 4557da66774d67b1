import {join} from 'node:path';
import type {Page} from '@playwright/test';
import {phrasesIn} from '../../../backoffice/src/i18n/messages/index.ts';
import {expectNoAxeViolations} from '../../support/accessibility.ts';
import {test as base, DESKTOP_VIEWPORT} from '../../support/backOffice.ts';
import {expect} from '../../support/fixtures.ts';
import {openShop} from '../../support/shop.ts';
import {createSampleOrders, SAMPLE_TIME} from './sampleOrders.ts';
import {OUTPUT_DIRECTORY, writeContactSheet} from './screenshotFiles.ts';
import {waitForStableLayout} from './variants.ts';

const TABLET_VIEWPORT = {width: 768, height: 1024};
const MAX_SCREENSHOT_HEIGHT = 1800;

/** Covers every pair of language, viewport and colour scheme. */
const VARIANTS_BY_LANGUAGE = {
  es: [
    {viewport: DESKTOP_VIEWPORT, colorScheme: 'light'},
    {viewport: TABLET_VIEWPORT, colorScheme: 'dark'},
  ],
  en: [
    {viewport: DESKTOP_VIEWPORT, colorScheme: 'dark'},
    {viewport: TABLET_VIEWPORT, colorScheme: 'light'},
  ],
};

const applyVariant = async (page: Page, {viewport, colorScheme}) => {
  await page.emulateMedia({colorScheme});
  await page.setViewportSize(viewport);
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
  await waitForStableLayout(page);
  await page.waitForFunction(
    () => !document.getAnimations().some(animation => animation instanceof CSSTransition),
  );
};

const expectNoHorizontalOverflow = async (page: Page, label: string) => {
  const overflowWidth = await page.evaluate(() => {
    const tableParents = [...document.querySelectorAll('table')].map(table => table.parentElement);
    const containers = [document.documentElement, ...tableParents];
    return Math.max(...containers.map(element => element.scrollWidth - element.clientWidth));
  });
  expect.soft(overflowWidth, `${label}: horizontal overflow in pixels`).toBe(0);
};

/** Grows the viewport instead of using `fullPage`, which would cut the fixed menu short. */
const saveScreenshot = async (page: Page, path: string) => {
  const pageHeight = await page.evaluate(() => document.documentElement.scrollHeight);
  if (!(await page.getByRole('dialog').isVisible())) {
    const height = Math.min(pageHeight, MAX_SCREENSHOT_HEIGHT);
    await page.setViewportSize({...page.viewportSize(), height});
    await waitForStableLayout(page);
  }
  return page.screenshot({path});
};

/** Brings the open page to the state to capture, and asserts it. `text` maps message keys to text. */
type Arrange = (text: Record<string, string>) => Promise<unknown>;
type Capture = (name: string, path: string, arrange: Arrange) => Promise<void>;

/**
 * Adds `capture(name, path, arrange)`, which opens `path` in Spanish and checks it for axe
 * violations and overflow. When the `savesScreenshots` option is set, it repeats that in English
 * and saves every variant. A language change remounts the page, so `arrange` runs once for each.
 */
export const test = base.extend<
  {capture: Capture},
  {sampleOrders: Awaited<ReturnType<typeof createSampleOrders>>}
>({
  sampleOrders: [
    async ({apiUrl, databaseUrl}, use) =>
      use(await createSampleOrders(await openShop(apiUrl), databaseUrl)),
    {scope: 'worker', auto: true, timeout: 300_000},
  ],

  capture: async ({office, savesScreenshots, shop}, use) => {
    const {page} = office;
    await shop.setClock(SAMPLE_TIME);

    await use(async (name, path, arrange) => {
      const images = [];
      for (const language of savesScreenshots ? ['es', 'en'] : ['es']) {
        await page.setViewportSize(DESKTOP_VIEWPORT);
        await office.open(path, language);
        await arrange(phrasesIn(language));
        await page.mouse.move(0, 0);
        for (const variant of VARIANTS_BY_LANGUAGE[language]) {
          const fileName = `${language}-${variant.viewport.width}-${variant.colorScheme}/${name}.png`;
          await applyVariant(page, variant);
          await expectNoAxeViolations(page, fileName);
          await expectNoHorizontalOverflow(page, fileName);
          if (savesScreenshots) {
            images.push(await saveScreenshot(page, join(OUTPUT_DIRECTORY, fileName)));
          }
        }
      }
      if (savesScreenshots) await writeContactSheet(name, images);
    });
  },
});
