import {randomUUID} from 'node:crypto';
import {importResultSchema, MAX_IMPORT_BYTES, MAX_SHEET_ROWS} from '@patli/domain/api';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {expect, onTestFinished, test} from 'vitest';
import {lockCatalogue} from '../src/catalogue/lockCatalogue.ts';
import {addProduct, addProducts} from './support/catalogue.ts';
import {useImports, workbook} from './support/imports.ts';
import {createTestServer, useServer} from './support/server.ts';

const server = useServer();
const imports = useImports(server);

const HEADER = 'sku,nombre,categoría,precio,código de barras';
const load = file => imports.load('products', file);
const faults = file => imports.faults('products', file);
const stored = async q => (await imports.operator.get('/admin/products', {q})).body.items[0];

test('a file as Excel saves it in Spanish loads right, and changes nothing the second time', async () => {
  const file = [
    '\ufeffLista de precios, enero;;;',
    '',
    'SKU;Nombre;MARCA;Categoria;Presentación;Precio (MXN);Codigo_Barras;Receta;Sustancia activa;Costo',
    'A-1;"Insulina; pluma";Ñandú;Medicamentos;Aguja de 1/2";$1,234.50;7501000000017, 75010001;Sí;insulina;9',
    ';;;;;;;;;',
    ' A-2 ;Pañales;;BEBÉ;;89,9;;no;;',
  ].join('\r\n');
  expect(importResultSchema.parse((await imports.send('products', file)).body)).toMatchObject({
    created: 2,
    ignoredColumns: ['Costo'],
  });
  expect(await stored('A-1')).toMatchObject({
    name: 'Insulina; pluma',
    brand: 'Ñandú',
    category: 'medicine',
    presentation: 'Aguja de 1/2"',
    priceCents: 123_450,
    barcode: ['7501000000017', '75010001'],
    requiresPrescription: true,
    activeIngredient: 'insulina',
  });
  expect((await server.get('/products?q=panales')).body.items).toMatchObject([
    {sku: 'A-2', priceCents: 8990},
  ]);
  expect(await load(file)).toEqual([0, 0, 2]);
});

test('a workbook with English headers, numbers and booleans loads', async () => {
  const file = await workbook([
    ['Price list'],
    [],
    ['SKU', 'Name', 'Category', 'Price', 'Barcode', 'requiresPrescription'],
    [4410, 'Crema\nde noche', 'Skin care', 0.1 + 19.89, 7501008497593, true],
  ]);
  expect(await load(file)).toEqual([1, 0, 0]);
  expect((await server.get('/products/barcode/7501008497593')).body).toMatchObject({
    sku: '4410',
    name: 'Crema de noche',
    priceCents: 1999,
    requiresPrescription: true,
  });
});

test('absent columns and blank cells leave fields alone, and a dash empties one', async () => {
  const product = await addProduct(server, {
    sku: 'KEEP',
    brand: 'Nube',
    tags: ['tos'],
    requiresPrescription: true,
    barcode: ['036000291452'],
  });
  expect(await load(['sku\treceta\tprecio\tetiquetas\tean', 'keep\t\t45\t-\t36000291452'])).toEqual(
    [0, 1, 0],
  );
  expect(await stored('KEEP')).toMatchObject({...product, priceCents: 4500, tags: []});
  const [entry] = (await imports.operator.get('/admin/audit', {subjectId: product.id})).body.items;
  expect(entry).toMatchObject({
    operatorId: imports.operator.id,
    changes: {priceCents: {from: 10_000, to: 4500}},
  });
});

test.each([
  ['products?dryRun=true', {}],
  ['products', {dryRun: true}],
])('a preview of %s %j shows the changes and makes none', async (path, fields) => {
  const {sku} = await addProduct(server);
  const {body} = await imports.send(path, ['sku,precio', `${sku},12`], fields);
  expect(body.sample).toEqual([
    {
      row: 2,
      action: 'update',
      label: `${sku} · Paracetamol 500 mg`,
      changes: {priceCents: {from: 10_000, to: 1200}},
    },
  ]);
  expect((await stored(sku)).priceCents).toBe(10_000);
});

test('each bad row is named by number, column and cause, and the good ones are not loaded', async () => {
  await addProduct(server, {sku: '00123', barcode: ['75019999']});
  expect(
    await faults([
      HEADER,
      'GOOD,"Dos\nlíneas",natural,10,75018888',
      '',
      'B-1,Gasa,natural,10,7.50101E+12',
      'B-2,Gasa,juguetes,1.234,',
      'B-3,,natural,10,',
      'good,Otra,natural,10,',
      'B-4,Gasa,natural,10,75019999',
      'B-5,Gasa,natural,10,0075018888',
      'B-6,Gasa,natural,$1,234.50,75017777',
      'B-7,PaÃ±al,baby,-5,12',
      '123,Gasa,natural,10,',
      `B-8,${'a'.repeat(201)},natural,10,`,
    ]),
  ).toEqual([
    [4, 'código de barras', 'scientific_notation'],
    [5, 'categoría', 'bad_choice'],
    [5, 'precio', 'bad_price'],
    [6, 'nombre', 'required'],
    [7, 'sku', 'repeated_row'],
    [8, 'código de barras', 'barcode_taken'],
    [9, 'código de barras', 'barcode_taken'],
    [10, null, 'extra_cells'],
    [11, 'nombre', 'garbled_text'],
    [11, 'precio', 'bad_price'],
    [11, 'código de barras', 'bad_barcode'],
    [12, 'sku', 'sku_lost_zeros'],
    [13, 'nombre', 'out_of_range'],
  ]);
  expect(await stored('GOOD')).toBeUndefined();
});

test.each([
  ['not_utf8', () => Buffer.from(`${HEADER}\nC-1,Pañal,baby,10,`, 'latin1')],
  ['no_header', () => ''],
  ['out_of_range', () => [HEADER, ','.repeat(100_001)]],
  ['missing_column', () => ['nombre,precio', 'Gasa,10']],
  ['repeated_column', () => ['sku,precio,Precio', 'A-1,1,2']],
  ['unclosed_quote', () => [HEADER, 'C-1,"Gasa,natural,10,']],
  ['unreadable_workbook', async () => (await workbook([['sku']])).subarray(0, 300)],
  ['unreadable_workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['several_sheets', () => workbook(['Enero', 'Febrero'].map(sheet => ({sheet, data: [['sku']]})))],
  [
    'scientific_notation',
    () =>
      workbook([
        ['sku', 'barcode'],
        ['A-1', 7.50101e12],
      ]),
  ],
  ['too_many_rows', () => `sku\n${'a\n'.repeat(MAX_SHEET_ROWS + 1)}`],
  ['too_many_rows', () => zipSync({'sheet.xml': new Uint8Array(101 * 1024 * 1024)}, {level: 1})],
])('a file is refused as %s', async (code, make) => {
  expect((await faults(await make())).map(fault => fault[2])).toEqual([code]);
});

test.each(['#N/A', '#N/D', '#¡REF!', '#¿NOMBRE?', '#DIV/0!'])(
  'the formula error %s is not loaded as a brand',
  async text => {
    expect(await faults(['sku,marca', `A-1,${text}`])).toEqual([[2, 'marca', 'formula_error']]);
  },
);

test("a workbook's error cell is rejected instead of read as blank", async () => {
  const entries = unzipSync(
    await workbook([
      ['sku', 'nombre', 'categoría', 'precio', 'receta'],
      ['E-1', 'Losartán', 'Medicamentos', 60, 0],
    ]),
  );
  const sheetPath = 'xl/worksheets/sheet1.xml';
  const errorCell = '<c r="E2" t="e"><f>NA()</f><v>#N/A</v></c>';
  entries[sheetPath] = strToU8(
    strFromU8(entries[sheetPath]).replace(/<c r="E2".*?<\/c>/, errorCell),
  );
  expect(await faults(zipSync(entries))).toEqual([[2, 'receta', 'formula_error']]);
});

test('a file over the size limit, or of no known kind, is refused', async () => {
  expect((await imports.send('products', Buffer.alloc(MAX_IMPORT_BYTES + 1))).status).toBe(413);
  expect((await imports.send('toys', HEADER)).status).toBe(404);
});

test('two products can swap barcodes in one file', async () => {
  await addProducts(server, [
    {sku: 'S-1', barcode: ['11111111']},
    {sku: 'S-2', barcode: ['22222222']},
  ]);
  expect(await load(['sku,barcode', 'S-1,22222222', 'S-2,11111111'])).toEqual([0, 2, 0]);
  expect((await server.get('/products/barcode/11111111')).body.sku).toBe('S-2');
});

test('another instance reports progress, and shoppers are served while an import waits', async () => {
  const other = createTestServer({env: {DATABASE_URL: server.databaseUrl}});
  await other.start();
  onTestFinished(other.stop);
  const runId = randomUUID();
  const progress = async () =>
    (await other.as(imports.operator.token).get(`/admin/import-runs/${runId}`)).body;
  const lines = Array.from({length: 1200}, (_, at) => `M-${at},Venda ${at},natural,10,`);

  let loading;
  await server.database.transaction(async tx => {
    await lockCatalogue(tx);
    loading = imports.load('products', [HEADER, ...lines], {runId});
    await expect.poll(progress).toMatchObject({phase: 'waiting'});
    expect((await server.get('/products?q=venda')).body.total).toBe(0);
  });
  expect(await loading).toEqual([1200, 0, 0]);
  expect(await progress()).toEqual({phase: 'done', done: 1200, total: 1200});
  expect((await server.get('/products?q=venda')).body).toMatchObject({
    total: 200,
    totalIsCapped: true,
  });
});
