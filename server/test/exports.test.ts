import {strFromU8, unzipSync} from 'fflate';
import {readSheet} from 'read-excel-file/node';
import {beforeAll, expect, test} from 'vitest';
import {addBranch, addOffer, addProducts, addZone, setStock} from './support/catalogue.ts';
import {useImports} from './support/imports.ts';
import {useServer} from './support/server.ts';

const server = useServer();
const imports = useImports(server);

const download = async (path, query?) => (await imports.operator.get(`/admin/${path}`, query)).body;

beforeAll(async () => {
  const products = await addProducts(server, [
    {
      sku: '007',
      name: '=1+1',
      brand: '@marca',
      presentation: '-10% "extra"; más',
      priceCents: 1999,
      tags: ['seca, mixta'],
    },
    {
      barcode: ['036000291452', '7501000000017'],
      description: 'Uno.\nDos, tres.',
      tags: ['tos', 'acné'],
      active: false,
      category: 'personal_care',
    },
  ]);
  for (const [at, {id: productId}] of products.entries()) {
    const {id: branchId} = await addBranch(server);
    await setStock(server, {productId, branchId, qty: at});
    await addOffer(server, {productId, offerPriceCents: 5001, membersOnly: at === 0});
    await addZone(server, at === 0 ? {postcode: '06', branchId} : {postcode: '4410'});
  }
});

test.each(['products', 'stock', 'offers', 'zones'])(
  'an export of %s loads again with no change',
  async kind => {
    for (const query of [
      {format: 'csv', language: 'es'},
      {format: 'xlsx', language: 'en'},
    ]) {
      expect(await imports.load(kind, await download(`exports/${kind}`, query))).toEqual([0, 0, 2]);
    }
  },
);

test('text that looks like a formula stays text', async () => {
  expect(await download('exports/products', {format: 'csv'})).toContain(`007,'=1+1,'@marca,`);
  const xlsx = await download('exports/products');
  expect(strFromU8(unzipSync(xlsx)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
  expect((await readSheet(xlsx))[1].slice(0, 2)).toEqual(['007', '=1+1']);
});

test('a template has only its header, in either language and format', async () => {
  expect(await download('templates/zones', {format: 'csv', language: 'en'})).toBe(
    'postcode,type,branch\r\n',
  );
  const {body, headers} = await imports.operator.get('/admin/templates/stock');
  expect(await readSheet(body)).toEqual([
    ['sku', 'código de barras', 'nombre', 'sucursal', 'existencia'],
  ]);
  expect(headers.get('content-disposition')).toBe(
    'attachment; filename="patli-stock-template.xlsx"',
  );
});

test('an export too long to load again comes in parts', async () => {
  await server.sql(
    `INSERT INTO zones (postcode, zone_type) SELECT generate_series(50000, 99999), 'national'`,
  );
  expect(await download('exports/zones')).toMatchObject({
    code: 'export_in_parts',
    details: {parts: 6},
  });
  expect(await download('exports/zones', {format: 'csv', part: 2})).toBe(
    'código postal,tipo,sucursal\r\n99998,nacional,\r\n99999,nacional,\r\n',
  );
});
