import type {Page} from '@playwright/test';

const PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 640};
const LARGE_PHONE = {width: 430, height: 844};

const defineVariant = (
  language: string,
  viewport,
  {textScale = 1, colorScheme = 'light'} = {},
) => ({
  name: `${language}-${viewport.width}-${textScale * 100}-${colorScheme}`,
  language,
  viewport,
  textScale,
  colorScheme,
});

/** The settings that the tests' locators expect. */
export const DEFAULT_VARIANT = defineVariant('en', PHONE);
export const DARK_VARIANT = defineVariant('es', LARGE_PHONE, {colorScheme: 'dark'});

export const VARIANTS = [
  defineVariant('es', PHONE),
  DEFAULT_VARIANT,
  defineVariant('en', PHONE, {textScale: 2}),
  DARK_VARIANT,
  defineVariant('es', SMALL_PHONE),
  defineVariant('en', SMALL_PHONE),
  defineVariant('es', SMALL_PHONE, {textScale: 2}),
];

/** Resolves once the DOM has had no mutation for 100 ms and every image has loaded. */
export const waitForStableLayout = async (page: Page) => {
  await page.evaluate(
    () =>
      new Promise<void>(resolve => {
        const finish = () => {
          observer.disconnect();
          resolve();
        };
        let timer = setTimeout(finish, 100);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(finish, 100);
        });
        observer.observe(document.body, {subtree: true, childList: true, attributes: true});
      }),
  );
  await page.waitForFunction(() => [...document.images].every(image => image.complete));
};

export const applyVariant = async (page: Page, variant) => {
  await page.emulateMedia({colorScheme: variant.colorScheme});
  // react-native-web misses a colour scheme change that shares its frame with a resize.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.setViewportSize(variant.viewport);
  await page.evaluate(({language, textScale}) => {
    globalThis.previewControls.setLanguage(language);
    globalThis.previewControls.setTextScale(textScale);
  }, variant);
  await waitForStableLayout(page);
};

/** Scrolls every vertical scroller to `fraction` (0 to 1) of its range. */
export const scrollToFraction = async (page: Page, fraction: number) => {
  await page.evaluate(fraction => {
    for (const element of document.querySelectorAll('#root div')) {
      if (getComputedStyle(element).overflowY === 'auto') {
        element.scrollTop = (element.scrollHeight - element.clientHeight) * fraction;
      }
    }
  }, fraction);
  await waitForStableLayout(page);
};
