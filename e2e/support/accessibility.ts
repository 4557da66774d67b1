import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

/** Valid `autoComplete` values on Android that HTML does not define. */
const ANDROID_AUTOFILL_HINTS = ['postal-address-locality', 'postal-address-region'];

/** Soft-asserts that axe finds no WCAG 2.1 A or AA violation. `label` names the page in a failure. */
export const expectNoAxeViolations = async (page: Page, label: string) => {
  const {violations} = await new AxeBuilder({page})
    .options({checks: {'autocomplete-valid': {options: {standaloneTerms: ANDROID_AUTOFILL_HINTS}}}})
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .analyze();
  const descriptions = violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
  expect.soft(descriptions, label).toEqual([]);
};
