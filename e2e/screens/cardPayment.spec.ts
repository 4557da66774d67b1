import {cardFormButton, expectStatus, openOrder, option} from '../support/checkoutScreen.ts';
import {expect} from '../support/fixtures.ts';
import {failRequests, stallRequests, stubResponse} from '../support/network.ts';
import {test} from './support/capture.ts';
import {getSampleLines} from './support/sampleCart.ts';

let order;

test.beforeEach(async ({app, shop}) => {
  const customer = await shop.customer();
  order = await customer.order(await getSampleLines(shop), {paymentMethod: 'card_online'});
  await app.open({as: customer});
});

const openCardForm = async app => {
  await openOrder(app, order);
  await app.button('Pay by card').click();
};

test('Order awaiting its payment', async ({app, capture}) => {
  await openOrder(app, order);
  await expectStatus(app, 'Awaiting payment');
  await capture('order-pending');
});

test('Order whose processor has not responded', async ({app, page, capture}) => {
  await stubResponse(page, `**/orders/${order.id}`, {json: {...order, paymentState: 'processing'}});
  await openOrder(app, order);
  await expect(app.text('There is no need to pay again')).toBeVisible();
  await expect(app.button(/^Pay /)).toHaveCount(0);
  await capture('order-processing');
});

test('Card form', async ({app, capture}) => {
  await openCardForm(app);
  await expect(cardFormButton(app, 'Approved')).toBeVisible();
  await capture('card-form');
});

test('Card form offline', async ({app, capture}) => {
  await openOrder(app, order);
  await app.goOffline();
  await app.button('Pay by card').click();
  await expect(app.button('Retry')).toBeVisible();
  await capture('card-offline');
});

test('Card payment in progress', async ({app, page, capture}) => {
  await stallRequests(page, '**/pay');
  await openCardForm(app);
  await cardFormButton(app, 'Approved').click();
  await expect(app.heading('Confirming your payment')).toBeVisible();
  await capture('card-charging');
});

test('Card payment with no response', async ({app, page, capture}) => {
  await failRequests(page, '**/pay');
  await openCardForm(app);
  await cardFormButton(app, 'Approved').click();
  await expect(app.button('Retry')).toBeVisible();
  await capture('card-error');
});

test('Order after a refused card', async ({app, capture}) => {
  await openCardForm(app);
  await cardFormButton(app, 'Refused').click();
  await expectStatus(app, 'Payment failed');
  await capture('order-payment-failed');
  await app.button('Pay on delivery').click();
  await option(app, 'Cash on delivery').click();
  await capture('order-pay-on-delivery');
});
