import {test} from './support/backOffice.ts';
import {addFromCard, card} from './support/cartScreen.ts';
import {expectStatus, ordersOf, placeOrder, toReview} from './support/checkoutScreen.ts';
import {expect} from './support/fixtures.ts';
import {OPERATOR_LOGIN} from './support/shop.ts';

test("a Monday morning: the week's offers and a count go in, and an order goes out", async ({
  app,
  office,
  shop,
}) => {
  await shop.setClock('2027-05-03T15:00:00.000Z');
  const product = await shop.product({priceCents: 1_500_00, stock: 0});
  const ana = await shop.customer();

  await office.page.goto(office.url);
  await office.signIn();
  await office.goTo('Weekly offers');
  await expect(office.text('This week has no offers')).toBeVisible();
  await office.link('Import').click();
  await office.pickFile(
    'ofertas.csv',
    `\uFEFFOfertas de mayo\n\nSKU;Precio de oferta;Inicio;Fin\n${product.sku};$1,234.50;03/05/2027;09/05/2027\n`,
  );
  await expect(office.row(product.name)).toContainText('Offer price: MXN 1,234.50');
  expect((await ana.get(`/products/${product.id}`)).unitPriceCents).toBe(1_500_00);
  await office.button('Apply changes').click();
  await office.link('See the list').click();
  await expect(office.row(product.name)).toContainText('−17% · MXN 265.50');

  await office.goTo('Stock');
  await office.link('Import').click();
  await expect(office.page).toHaveTitle('Import · Patli');
  await office.choose('Branch', 'Patli Roma Norte');
  const count = `sku,existencia\n${product.sku},12\n`;
  await office.pickFile('conteo.csv', count);
  await office.button('Apply changes').click();
  await expect(office.panel('Result')).toContainText('1 Changed');
  await office.pickFile('conteo.csv', count);
  await expect(office.panel('Preview')).toContainText('this file changes nothing');

  await app.open({as: ana});
  await expect(card(app, product)).toContainText('MXN 1,234.50');
  await addFromCard(app, product);
  await toReview(app);
  await office.goTo('Orders');
  await office.page.getByRole('button', {name: /^Open/}).waitFor();
  await placeOrder(app);
  await expectStatus(app, 'Confirmed');

  const [{id, folio}] = await ordersOf(ana);
  for (const [step, status] of [
    ['Prepare', 'Preparing'],
    ['Send out', 'On its way'],
    ['Mark delivered', 'Delivered'],
  ]) {
    await office.row(folio).getByRole('button', {name: step}).click();
    await expectStatus(app, status);
  }
  await expect(office.row(folio)).toBeHidden();

  await office.goTo('Today');
  await expect(office.page.getByRole('group', {name: 'Sales'})).toContainText('MXN 1,234.50');
  await expect(office.page.getByRole('group', {name: 'On time'})).toContainText('100%');
  await expect(office.panel('By payment method')).toContainText(/Cash1 orderMXN.1,234.50/);
  await office.panel('By hour').locator('.recharts-bar-rectangle path').hover();
  await expect(office.panel('By hour')).toContainText('9:00–9:59');

  await office.page.goto(`${office.url}#/orders/${id}/show`);
  await expect(office.panel('History').getByText(OPERATOR_LOGIN.email)).toHaveCount(3);
  await office.link(product.name).click();
  await expect(office.field(`On hand: ${product.name} · Patli Roma Norte`)).toHaveValue('11');
});
