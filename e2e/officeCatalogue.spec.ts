import {test} from './support/backOffice.ts';
import {expect, line} from './support/fixtures.ts';
import {OPERATOR_LOGIN} from './support/shop.ts';

const fillNewProduct = async (office, fields) => {
  await office.open('products/create');
  await office.choose('Category', 'Baby');
  await office.fill({Name: 'Suero oral de coco', Price: '$1,234.50', ...fields});
};

test('a new product reaches the shop with its barcode and photo', async ({office, shop}) => {
  await fillNewProduct(office, {Barcodes: '7509876543210', SKU: 'SUERO-COCO'});
  await office.pickFile('photo.png', await office.page.screenshot());
  await expect(office.button('Remove photo 1')).toBeVisible();
  await office.save();
  await expect(office.panel('Stock')).toBeVisible();
  expect(await shop.guest.get('/products/barcode/7509876543210')).toMatchObject({
    name: 'Suero oral de coco',
    category: 'baby',
    priceCents: 1_234_50,
    imageUrls: [expect.stringMatching(/^\/images\//)],
  });
});

test('each invalid field of a product shows its error', async ({office}) => {
  await office.open('products/create');
  await office.fill({Name: 'Suero oral de coco', Price: '1.234'});
  await office.button('Save').click();
  await expect(office.field('Price')).toHaveAccessibleDescription('Enter pesos, such as 1,234.50');
  await expect(office.field('Category')).toHaveAccessibleDescription('This is required');
  await expect(office.page.getByRole('listbox')).toBeHidden();
});

test('a product with a duplicate SKU saves once the SKU is corrected', async ({office, shop}) => {
  await fillNewProduct(office, {SKU: '1001'});
  await office.button('Save').click();
  await expect(office.field('SKU')).toHaveAccessibleDescription(
    'Another product already has this SKU',
  );
  await office.fill({SKU: 'SUERO-2'});
  await office.save();
  expect((await shop.seeded('SUERO-2')).name).toBe('Suero oral de coco');
});

test('a file that is not an image is rejected as a photo', async ({office}) => {
  await office.open('products/create');
  await office.pickFile('notes.png', 'not an image');
  await expect(office.text("The photo can't be read")).toBeVisible();
});

test('a product is deactivated, and cannot be deleted', async ({office, shop}) => {
  const product = await shop.product();
  await office.open(`products/${product.id}`);
  await office.field('Active').uncheck();
  await expect(office.button('Delete')).toBeHidden();
  await office.save();
  await office.search(product.name);
  await expect(office.row(product.name)).toContainText('Inactive');
});

test('a price change is recorded with its author', async ({office, shop}) => {
  const product = await shop.product();
  await office.open(`products/${product.id}`);
  await office.fill({Price: '112.50'});
  await office.save();
  await office.search(product.name);
  await office.link(product.name).click();
  await expect(office.panel('History')).toContainText(
    `${OPERATOR_LOGIN.email}Price: MXN 100 → MXN 112.50`,
  );
});

test("a product's page sets its first count at any branch", async ({office, shop}) => {
  const product = await shop.product();
  await office.open(`products/${product.id}`);
  await office.page.getByRole('button', {name: /^Show all \d+ branches/}).click();
  await office.field(`On hand: ${product.name} · Patli Polanco`).fill('7');
  await office.page.keyboard.press('Enter');
  await expect
    .poll(() => shop.guest.get(`/products/${product.id}`, {postcode: '11550'}))
    .toMatchObject({availableQty: 7});
});

test.describe('a stock count', () => {
  let countField;
  test.beforeEach(async ({office, shop}) => {
    const product = await shop.product({stock: 40});
    await (await shop.customer()).order([line(product, 2)]);
    await office.open('stock');
    await office.choose('Branch', 'Patli Roma Norte');
    await office.search(product.name);
    await expect(office.text('1–1 of 1')).toBeVisible();
    countField = office.field(`On hand: ${product.name} · Patli Roma Norte`);
  });

  const submitCount = async (text: string) => {
    await countField.fill(text);
    await countField.press('Enter');
  };

  test('keeps the reserved units', async ({office}) => {
    await submitCount('5');
    await expect(office.row('3 left')).toBeVisible();
  });

  test('must be an integer', async () => {
    await submitCount('5.5');
    await expect(countField).toHaveAccessibleDescription('Enter a whole number');
  });

  test('is discarded on Escape', async () => {
    await countField.fill('5');
    await countField.press('Escape');
    await expect(countField).toHaveValue('40');
  });

  test('is recorded with its author', async ({office}) => {
    await submitCount('5');
    await office.row('3 left').getByRole('button', {name: 'History'}).click();
    await expect(office.dialog).toContainText(`${OPERATOR_LOGIN.email}On hand: 40 → 5`);
  });
});

test("Today's low-stock panel links to the filtered stock list", async ({office}) => {
  await office.open();
  await office.choose('Branch', 'Patli Roma Norte');
  await expect(office.panel('Low stock')).toContainText('Out of stock');
  await office.link('See all').click();
  await office.search('Brisalia');
  await expect(office.row('Brisalia')).toHaveText([/Brisalia 10 mg.*2 left/]);
});
