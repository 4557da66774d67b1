import {expect} from '../support/fixtures.ts';
import {failRequests} from '../support/network.ts';
import {test} from './support/officeCapture.ts';

/** For each resource that has an edit page, a search that finds a seeded record. */
const RECORD_QUERIES = {
  products: '1001',
  offers: 'Paracetamol',
  coupons: 'SALUD10',
  'reward-rules': 'Paracetamol',
  branches: 'Polanco',
  zones: '06',
};
const EDITABLE_RESOURCES = Object.keys(RECORD_QUERIES);

const getRecordPath = async (shop, resource: string) => {
  const {items} = await shop.operator.get(`/admin/${resource}`, {q: RECORD_QUERIES[resource]});
  return `${resource}/${items[0].id}`;
};

for (const resource of [...EDITABLE_RESOURCES, 'stock', 'slots']) {
  test(`the ${resource} list`, ({office, capture}) =>
    capture(`office-${resource}`, resource, () =>
      expect(office.page.getByRole('table')).toBeVisible(),
    ));
}

for (const resource of [...EDITABLE_RESOURCES, 'slots']) {
  test(`the ${resource} create form`, ({office, capture}) =>
    capture(`office-${resource}-create`, `${resource}/create`, text =>
      expect(office.button(text['common.save'])).toBeVisible(),
    ));
}

for (const resource of EDITABLE_RESOURCES) {
  test(`the ${resource} edit form`, async ({office, capture, shop}) =>
    capture(`office-${resource}-edit`, await getRecordPath(shop, resource), text =>
      expect(office.panel(text['history.title']).getByRole('list')).toBeVisible(),
    ));
}

test('a list that fails to load', async ({office, capture}) => {
  await failRequests(office.page, '**/admin/products?*');
  await capture('office-products-error', 'products', text =>
    expect(office.button(text['common.retry'])).toBeVisible(),
  );
});

test('a form with invalid fields', ({office, capture}) =>
  capture('office-products-invalid', 'products/create', async text => {
    await office.fill({[text['fields.priceCents']]: '1.234'});
    await office.button(text['common.save']).click();
    await expect(office.text(text['form.notPesos'])).toBeVisible();
    // axe would measure the toast's contrast while it fades out.
    await expect(office.text(text['ra.message.invalid_form'])).toBeVisible();
    await expect(office.text(text['ra.message.invalid_form'])).toBeHidden();
  }));

test("a stock count's history", async ({office, capture, shop}) => {
  const product = await shop.seeded('1003');
  await shop.setStock(product, 120);
  await shop.setStock(product, 96);
  await capture('office-stock-history', `products/${product.id}`, async text => {
    await office
      .button(`${text['history.title']}: ${product.name} · Centro de distribución`)
      .click();
    await expect(office.dialog.getByRole('listitem')).toHaveCount(2);
  });
});

test('a week with no offers', ({office, capture}) =>
  capture('office-offers-empty', 'offers?filter={"week":"2027-02-01"}', text =>
    expect(office.text(text['offers.empty'])).toBeVisible(),
  ));

test('the copy-week dialog', ({office, capture}) =>
  capture('office-offers-copy', 'offers', async text => {
    await office.button(text['offers.copy']).click();
    await expect(office.button(text['offers.copyNow'])).toBeVisible();
  }));

for (const resource of ['offers', 'zones']) {
  test(`the ${resource} delete dialog`, async ({office, capture, shop}) =>
    capture(`office-${resource}-delete`, await getRecordPath(shop, resource), async text => {
      await office.button(text['common.delete']).click();
      await expect(office.dialog).toContainText(text[`${resource}.deleteText`]);
    }));
}

test('Shop details', ({office, capture}) =>
  capture('office-settings', 'settings', text =>
    expect(office.field(text['fields.supportPhone'])).toBeVisible(),
  ));

test('Activity', async ({office, capture, shop}) => {
  const product = await shop.seeded('1002');
  await shop.operator.patch(`/admin/products/${product.id}`, {priceCents: 99_50});
  await shop.setStock(product, 36);
  await capture('office-activity', 'audit', () => expect(office.link(product.name)).toBeVisible());
});
