import {Client} from 'pg';
import {test} from './support/backOffice.ts';
import {expect} from './support/fixtures.ts';

test('a rejected file lists each bad row by number, column and cause', async ({office}) => {
  await office.open('imports/products');
  await office.pickFile(
    'precios.csv',
    'sku;precio;código de barras\n1001;90;\n1002;noventa;\n1003;90;7.50101E+12\n',
  );
  await expect(office.panel('2 errors to fix').getByRole('row')).toHaveText([
    'RowColumnCause',
    /^3precio"noventa" is not a price/,
    /^4código de barras.*7\.50101E\+12.*Format the column as text/,
  ]);
  await expect(office.button('Apply changes')).toBeHidden();
});

test('a file with only a header is reported as having no rows', async ({office}) => {
  await office.open('imports/products');
  await office.pickFile('precios.csv', 'sku,precio\n');
  await expect(office.text('The file has only its header')).toBeVisible();
});

test('an import shows its progress until it commits', async ({databaseUrl, office, shop}) => {
  const product = await shop.product();
  await office.open('imports/products');
  await office.pickFile('precios.csv', `sku,precio\n${product.sku},90\n`);

  const lockHolder = new Client(databaseUrl);
  await lockHolder.connect();
  try {
    await lockHolder.query('BEGIN; LOCK products IN SHARE MODE');
    await office.button('Apply changes').click();
    await expect(office.page.getByRole('progressbar', {name: 'Saving 0 of 1'})).toBeVisible();
  } finally {
    await lockHolder.end();
  }
  await expect(office.panel('Result')).toContainText('1 Changed');
});

test("a template has the headers of the operator's language", async ({office}) => {
  await office.open('imports/zones');
  const {content} = await office.download('Template', 'CSV');
  expect(content.toString().trim()).toBe('postcode,type,branch');
});

test('an export loads back with no change', async ({office}) => {
  await office.open('products');
  const {name, content} = await office.download('Export', 'Excel');
  expect(name).toBe('Patli Products 2027-01-07.xlsx');

  await office.link('Import').click();
  await office.pickFile(name, content);
  await expect(office.panel('Preview')).toContainText(/0 New0 Changed3\d\d Unchanged/);
});

test("GeoNames' file gives a postcode its neighbourhoods", async ({office, shop}) => {
  await office.open('imports/postcodes');
  await office.pickFile('MX.txt', 'MX\t99750\tLa Cañada\tZacatecas\t32\tAtolinga\t003\n');
  await office.button('Apply changes').click();
  await expect(office.panel('Result')).toContainText('1 New');
  expect(await shop.guest.get('/postcodes/99750')).toMatchObject({neighbourhoods: ['La Cañada']});
});
