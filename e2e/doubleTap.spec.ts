import {MINUTE_MS} from '@patli/domain';
import {
  continueTo,
  expectStatus,
  expectStep,
  option,
  toDelivery,
  toReview,
} from './support/checkoutScreen.ts';
import {expect, line, test} from './support/fixtures.ts';

test.beforeEach(async ({app, page, shop}) => {
  await page.clock.install();
  await app.open({as: await shop.customer({cart: [line(await shop.product())]})});
});

/** Taps `button` with the page's timers paused, so that the double-tap interval never elapses. */
const tapWithTimersPaused = async (page, button) => {
  await button.click({trial: true});
  await page.clock.pauseAt(Date.now() + MINUTE_MS);
  await button.click();
};

const receivesTaps = button =>
  button.evaluate(element => {
    const {x, y, width, height} = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });

test('a double tap on Continue does not reach Place order', async ({app, page}) => {
  await toDelivery(app);
  await continueTo(app, 'Payment');
  await option(app, 'Cash on delivery').click();
  await tapWithTimersPaused(page, app.button('Continue'));
  await expectStep(app, 'Review');
  expect(await receivesTaps(app.button('Place order'))).toBe(false);

  await page.clock.resume();
  await expect.poll(() => receivesTaps(app.button('Place order'))).toBe(true);
});

test('a double tap on Place order does not reach Reorder', async ({app, page}) => {
  await toReview(app);
  await tapWithTimersPaused(page, app.button('Place order'));
  await expectStatus(app, 'Confirmed');
  expect(await receivesTaps(app.button('Reorder'))).toBe(false);

  await page.clock.resume();
  await expect.poll(() => receivesTaps(app.button('Reorder'))).toBe(true);
});
