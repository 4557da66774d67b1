import {expect} from '@playwright/test';
import {fill, press} from './accountForms.ts';

const onTop = (app, testId: string) =>
  app.page.locator(`[data-testid=${testId}]:not([aria-hidden=true] *)`).filter({visible: true});

export const cards = app => onTop(app, 'product-card');
export const card = (app, {name}) => cards(app).filter({hasText: name}).first();
export const cartLines = app => onTop(app, 'cart-line');
export const cartLine = (app, {name}) => cartLines(app).filter({hasText: name});

export const addFromCard = (app, product) =>
  card(app, product).getByRole('button', {name: 'Add to cart'}).click();
export const oneMore = (app, {name}) => press(app.page, `One more: ${name}`);
export const oneLess = (app, {name}) => press(app.page, `One less: ${name}`);
export const remove = (app, {name}) => press(app.page, `Remove ${name}`);

/** Drags from the centre of `locator` through `offsets`, in pixels, and leaves the pointer down. */
export const dragHorizontally = async (locator, offsets: number[]) => {
  const {mouse} = locator.page();
  await locator.hover();
  const {x, y, width, height} = await locator.boundingBox();
  await mouse.down();
  for (const offset of offsets)
    await mouse.move(x + width / 2 + offset, y + height / 2, {steps: 12});
};

export const openCart = async (app, customer) => {
  await app.open({as: customer});
  await app.tab('Cart').click();
};

/** Checks rows of the bill, by their labels. */
export const expectBill = async (app, rows: Record<string, string>) => {
  for (const [label, value] of Object.entries(rows)) {
    await expect(
      app.page.getByRole('group', {name: `${label}: ${value}`, exact: true}),
    ).toBeVisible();
  }
};

export const enterCoupon = async (app, code: string) => {
  await fill(app.page, {'Coupon code': code});
  await press(app.page, 'Apply');
};

/** Fills in the destination sheet, which must be open. */
export const enterPostcode = async (app, postcode: string) => {
  await fill(app.page, {Postcode: postcode});
  await press(app.page, 'Use this postcode');
};

/** Waits until the account's cart on the server holds these `[product, qty]` pairs. */
export const expectSavedCart = (customer, pairs) =>
  expect
    .poll(async () => {
      const {lines} = await customer.get('/cart');
      return Object.fromEntries(lines.map(line => [line.productId, line.qty]));
    })
    .toEqual(Object.fromEntries(pairs.map(([product, qty]) => [product.id, qty])));
