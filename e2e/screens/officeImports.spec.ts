import {expect} from '../support/fixtures.ts';
import {stallRequests, stubResponse} from '../support/network.ts';
import {test} from './support/officeCapture.ts';

const VALID_FILE = `sku,nombre,categoría,precio,costo
1009,Ibuprofeno 400 mg,Medicamentos,54.50,31
1010,Ibuvela 400 mg,Medicamentos,139,88
1020,Loratadina 10 mg,Medicamentos,41,19
8101,Suero oral sabor coco,Bebé,24.90,12`;

const INVALID_FILE = `sku;precio;código de barras;receta
1009;cincuenta;;no
1010;139;7.50101E+12;no
1020;41;;tal vez
1024;45;7501000000012;no`;

for (const kind of ['products', 'stock', 'offers', 'zones', 'postcodes']) {
  test(`the ${kind} import`, ({office, capture}) =>
    capture(`office-import-${kind}`, `imports/${kind}`, text =>
      expect(office.text(text[`imports.guides.${kind}`])).toBeVisible(),
    ));
}

test('an import preview', ({office, capture}) =>
  capture('office-import-preview', 'imports/products', async text => {
    await office.pickFile('precios-enero.csv', VALID_FILE);
    await expect(office.button(text['imports.apply'])).toBeVisible();
  }));

test('an import preview with bad rows', ({office, capture}) =>
  capture('office-import-errors', 'imports/products', async text => {
    await office.pickFile('precios-enero.csv', INVALID_FILE);
    await expect(office.text(text['errors.import_refused'])).toBeVisible();
  }));

test('an import in progress', async ({office, capture}) => {
  await stallRequests(office.page, /dryRun=false/);
  await stubResponse(office.page, '**/admin/import-runs/*', {
    json: {phase: 'saving', done: 12_000, total: 20_000},
  });
  await capture('office-import-progress', 'imports/products', async text => {
    await office.pickFile('catalogo.csv', VALID_FILE);
    await office.button(text['imports.apply']).click();
    await expect(office.page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '60');
  });
});

test('an applied import', async ({office, capture, shop}) => {
  const product = await shop.seeded('1013');
  await capture('office-import-result', 'imports/stock', async text => {
    await shop.setStock(product, 12);
    await office.pickFile('conteo.csv', 'sku,sucursal,existencia\n1013,Patli Roma Norte,48');
    await office.button(text['imports.apply']).click();
    await expect(office.text(text['imports.applied'])).toBeVisible();
  });
});
