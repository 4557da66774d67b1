import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

/** Valid `autoComplete` values on Android that HTML does not define. */
const ANDROID_AUTOFILL_HINTS = ['postal-address-locality', 'postal-address-region'];

/** A native scroll view needs no `tabindex`. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** Soft-asserts that axe finds no WCAG 2.1 A or AA violation. `label` names the page in a failure. */
export const expectNoAxeViolations = async (page: Page, label: string) => {
  const isPhonePreview = page.url().startsWith(process.env.E2E_APP_URL);
  const {violations} = await new AxeBuilder({page})
    .options({checks: {'autocomplete-valid': {options: {standaloneTerms: ANDROID_AUTOFILL_HINTS}}}})
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .disableRules(isPhonePreview ? BROWSER_ONLY_RULES : [])
    .analyze();
  const descriptions = violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
  expect.soft(descriptions, label).toEqual([]);
};
