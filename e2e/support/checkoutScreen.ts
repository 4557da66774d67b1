import {expect, type Phone} from './fixtures.ts';

export const option = (app: Phone, name: string | RegExp) => app.page.getByRole('radio', {name});

export const expectStatus = (app: Phone, status: string) =>
  expect(app.page.getByTestId('order-status').filter({visible: true})).toHaveText(status);

export const expectStep = (app: Phone, step: string) =>
  expect(app.page.getByRole('heading', {name: step, exact: true})).toBeVisible();

export const continueTo = async (app: Phone, step: string) => {
  await app.button(/^(Continue|Back to review) MXN/).click();
  await expectStep(app, step);
};

export const startCheckout = async (app: Phone) => {
  await app.tab('Cart').click();
  await app.button(/^Checkout MXN/).click();
};

export const toDelivery = async (app: Phone) => {
  await startCheckout(app);
  await continueTo(app, 'Delivery');
};

/** From the delivery step. */
export const choosePayment = async (app: Phone, method = 'Cash on delivery') => {
  await continueTo(app, 'Payment');
  await option(app, method).click();
  await continueTo(app, 'Review');
};

export const toReview = async (app: Phone, method?: string) => {
  await toDelivery(app);
  await choosePayment(app, method);
};

export const placeOrder = (app: Phone) => app.button('Place order').click();

export const pickSlot = async (app: Phone, day: string, time: string) => {
  await option(app, 'Schedule').click();
  await app.page.getByRole('tab', {name: day}).click();
  await option(app, new RegExp(`^${time}`)).click();
};

export const cardFormButton = (app: Phone, name: string) =>
  app.page.frameLocator('iframe').getByRole('button', {name});

/** A notification also names the folio. */
export const orderLink = (app: Phone, order) =>
  app.button(order.folio).and(app.page.locator(':not([data-testid=notification])'));

export const openOrders = async (app: Phone) => {
  await app.tab('Account').click();
  await app.button(/^(My o|O)rders/).click();
};

export const openOrder = async (app: Phone, order) => {
  await openOrders(app);
  await orderLink(app, order).click();
  await expect(app.heading(order.folio)).toBeVisible();
};

export const ordersOf = async customer => (await customer.get('/orders')).items;
