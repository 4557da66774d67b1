import {readFile} from 'node:fs/promises';
import {test} from './support/backOffice.ts';
import {expect, line} from './support/fixtures.ts';
import {OPERATOR_LOGIN} from './support/shop.ts';

test('a new product survives a refusal, and reaches the shop with its photo', async ({
  office,
  shop,
}) => {
  await office.open('products');
  await office.link('New product').click();
  await office.fill({Name: 'Suero oral de coco', Price: '1.234', SKU: '1001'});
  await office.button('Save').click();
  await expect(office.field('Price')).toHaveAccessibleDescription('Enter pesos, such as 1,234.50');
  await expect(office.field('Category')).toHaveAccessibleDescription('This is required');

  await office.choose('Category', 'Baby');
  await office.fill({Barcodes: '7509876543210', Price: '$1,234.50'});
  await office.pickFile('notes.png', 'not a picture');
  await expect(office.text("The photo can't be read")).toBeVisible();
  await office.pickFile('photo.png', await office.page.screenshot());
  await expect(office.button('Remove photo 1')).toBeVisible();
  await office.button('Save').click();
  await expect(office.field('SKU')).toHaveAccessibleDescription(
    'Another product already has this SKU',
  );

  await office.fill({SKU: 'SUERO-COCO'});
  await office.save();
  await expect(office.panel('Stock')).toBeVisible();
  await office.expectAccessible();
  expect(await shop.guest.get('/products/barcode/7509876543210')).toMatchObject({
    name: 'Suero oral de coco',
    category: 'baby',
    priceCents: 1_234_50,
    imageUrls: [expect.stringMatching(/^\/images\//)],
  });
});

test("an edit keeps a colleague's change, and is recorded with its author", async ({
  office,
  shop,
}) => {
  const product = await shop.product();
  const path = `products/${product.id}`;
  await office.open(path);
  await office.fill({Price: '112.50'});
  await shop.operator.patch(`/admin/${path}`, {brand: 'Solaria'});
  await office.save();
  expect(await shop.operator.get(`/admin/${path}`)).toEqual({
    ...product,
    priceCents: 112_50,
    brand: 'Solaria',
  });

  await office.search(product.name);
  await office.link(product.name).click();
  await expect(office.panel('History')).toContainText(
    `${OPERATOR_LOGIN.email}Price: MXN 100 → MXN 112.50`,
  );
});

test('stock is counted in place, and keeps its reservations', async ({office, shop}) => {
  const product = await shop.product({stock: 40});
  await (await shop.customer()).order([line(product, 2)]);
  await office.open();
  await office.choose('Branch', 'Patli Roma Norte');
  await office.goTo('Stock');
  await office.search(product.name);
  const name = `${product.name} · Patli Roma Norte`;
  const count = office.field(`On hand: ${name}`);

  await count.fill('5.5');
  await count.press('Enter');
  await expect(count).toHaveAccessibleDescription('Enter a whole number');
  await count.press('Escape');
  await expect(count).toHaveValue('40');
  await count.fill('5');
  await count.press('Enter');
  await expect(office.row('Roma Norte')).toContainText('3 left');
  await office.button(`History: ${name}`).click();
  await expect(office.page.getByRole('dialog')).toContainText('On hand: 40 → 5');
});

test('a refused import names each bad row, and loads none of the good ones', async ({
  office,
  shop,
}) => {
  const [good, priced, coded] = [await shop.product(), await shop.product(), await shop.product()];
  await office.open('imports/products');
  await office.pickFile(
    'precios.csv',
    `sku;precio;código de barras\n${good.sku};90;\n${priced.sku};noventa;\n${coded.sku};90;7.50101E+12\n`,
  );
  await expect(office.panel('2 errors to fix').getByRole('row')).toHaveText([
    'RowColumnCause',
    /^3precio"noventa" is not a price/,
    /^4código de barras.*7\.50101E\+12.*Format the column as text/,
  ]);
  await expect(office.button('Apply changes')).toBeHidden();
  await office.expectAccessible();
  expect((await shop.guest.get(`/products/${good.id}`)).priceCents).toBe(100_00);
});

test('an export loads back with no change', async ({office}) => {
  await office.open('products');
  const downloading = office.page.waitForEvent('download');
  await office.button('Export').click();
  await office.page.getByRole('menuitem', {name: 'Excel'}).click();
  const file = await downloading;
  expect(file.suggestedFilename()).toBe('Patli Products 2027-01-07.xlsx');

  await office.link('Import').click();
  await office.pickFile(file.suggestedFilename(), await readFile(await file.path()));
  await expect(office.panel('Preview')).toContainText(/0 New0 Changed3\d\d Unchanged/);
});
