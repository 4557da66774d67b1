import {strToU8, zipSync} from 'fflate';
import {beforeAll, describe, expect, test} from 'vitest';
import {addBranch, addProducts, setStock} from './support/catalogue.ts';
import {useImports, workbook} from './support/imports.ts';
import {useServer} from './support/server.ts';

const server = useServer();
const {load, faults} = useImports(server);
let branchId, first, second;

beforeAll(async () => {
  branchId = (await addBranch(server, {name: 'Coyoacán'})).id;
  await addBranch(server, {name: 'Centro'});
  await addBranch(server, {name: 'Centro'});
  [first, second] = await addProducts(server, [{sku: 'A'}, {sku: 'B', barcode: ['75010001']}]);
});

describe('stock', () => {
  const stockOf = async ({id}) =>
    (await server.sql('SELECT qty, reserved FROM stock WHERE product_id = $1', [id]))[0];

  test('a count finds products by SKU or barcode, and keeps reservations', async () => {
    await setStock(server, {productId: first.id, branchId, qty: 9});
    await server.sql('UPDATE stock SET reserved = 4');
    const file = [
      'SKU;Código de barras;Sucursal;Cantidad',
      'a;;COYOACAN;0',
      `;75010001;${branchId};1,200`,
    ];
    expect(await load('stock', file)).toEqual([1, 1, 0]);
    expect([await stockOf(first), await stockOf(second)]).toEqual([
      {qty: 0, reserved: 4},
      {qty: 1200, reserved: 0},
    ]);
    expect(await load('stock', file)).toEqual([0, 0, 2]);
  });

  test('a file with no branch column needs the branch as an option', async () => {
    expect(await faults('stock', ['sku,qty', 'A,7'])).toEqual([
      [null, 'sucursal', 'missing_column'],
    ]);
    await load('stock', ['sku,qty', 'A,7'], {branchId});
    expect((await stockOf(first)).qty).toBe(7);
  });

  test('unknown names and doubtful amounts are refused', async () => {
    expect(
      await faults('stock', [
        'sku,branch,qty',
        'Z,Coyoacán,1',
        'A,Luna,1',
        'A,Centro,1',
        'A,Coyoacán,1.200',
        'A,Coyoacán,',
      ]),
    ).toEqual([
      [2, 'sku', 'unknown_product'],
      [3, 'branch', 'unknown_branch'],
      [4, 'branch', 'ambiguous_branch'],
      [5, 'qty', 'bad_quantity'],
      [6, 'qty', 'required'],
    ]);
  });
});

describe('offers', () => {
  const HEADER = 'sku,Precio de oferta,Inicio,Fin,Solo socios';

  test("the week's offers load once, and a new price replaces the old", async () => {
    const file = [HEADER, 'A,$79.50,04/01/2027,10/01/2027,', 'B,60,4/1/27,2027-01-10,sí'];
    expect(await load('offers', file)).toEqual([2, 0, 0]);
    expect(await load('offers', file)).toEqual([0, 0, 2]);
    const revision = await workbook([
      HEADER.split(','),
      ['A', 85, new Date('2027-01-04'), new Date('2027-01-10')],
    ]);
    expect(await load('offers', revision)).toEqual([0, 1, 0]);
    expect((await server.get(`/products/${first.id}`)).body.offers).toEqual([
      {
        offerPriceCents: 8500,
        membersOnly: false,
        liveFrom: '2027-01-04T06:00:00.000Z',
        liveUntil: '2027-01-11T06:00:00.000Z',
      },
    ]);
  });

  test('an offer that saves nothing, or has impossible dates, is refused', async () => {
    expect(
      await faults('offers', [
        HEADER,
        'A,100,01/02/2027,07/02/2027,',
        'A,90,07/02/2027,01/02/2027,',
        'A,90,02/01/2027,02/14/2027,',
      ]),
    ).toEqual([
      [2, 'Precio de oferta', 'offer_not_lower'],
      [3, 'Fin', 'offer_dates_reversed'],
      [4, 'Fin', 'bad_date'],
    ]);
  });
});

describe('zones', () => {
  test('a postcode gets its zero back, and a star marks a prefix', async () => {
    const file = [
      'C.P.,Tipo,Sucursal',
      '6700,Exprés,Coyoacán',
      '04*,,Coyoacán',
      '76,express,Coyoacán',
      '7610*,nacional,',
    ];
    expect(await load('zones', file)).toEqual([4, 0, 0]);
    const types = await Promise.all(
      ['06700', '04100', '76000', '76105', '67000'].map(
        async postcode => (await server.get(`/zones/${postcode}`)).body.zoneType,
      ),
    );
    expect(types).toEqual(['express', 'express', 'express', 'national', 'national']);
    expect(await load('zones', file)).toEqual([0, 0, 4]);
  });

  test('a digit that may have lost its zero, or an express zone with no branch, is refused', async () => {
    expect(
      await faults('zones', ['postcode,type,branch', '6,express,Coyoacán', '44100,express,']),
    ).toEqual([
      [2, 'postcode', 'bad_postcode'],
      [3, 'branch', 'required'],
    ]);
  });
});

describe('postcodes', () => {
  const line = name =>
    `MX\t06700\t${name}\tDistrito Federal\t09\tCuauhtémoc\t015\tCiudad de México\t06\t19.4\t-99.1\t4\n`;

  test("GeoNames' file, zipped or not, gives each postcode its neighbourhoods", async () => {
    const text = line('Roma Norte') + line('Álamos "B"');
    expect(await load('postcodes', text)).toEqual([1, 0, 0]);
    expect(
      await load('postcodes', zipSync({'readme.txt': strToU8('-'), 'MX.txt': strToU8(text)})),
    ).toEqual([0, 0, 1]);
    expect((await server.get('/postcodes/06700')).body).toEqual({
      postcode: '06700',
      city: 'Cuauhtémoc',
      neighbourhoods: ['Álamos "B"', 'Roma Norte'],
    });
  });

  test.each([
    [
      'mixed line endings',
      line('Juárez').replace('\n', '\r\n') + line('La Roma') + line('Tabacalera'),
    ],
    [
      'quoted cells',
      ['Juárez', 'La Roma', 'Tabacalera']
        .map(line)
        .join('')
        .replace(/[^\t\n]+/g, '"$&"'),
    ],
    ['no-break spaces', ['Juárez', 'La\u00a0Roma', 'Tabacalera'].map(line).join('')],
  ])('a copy with %s gives the same neighbourhoods', async (_variant, text) => {
    await load('postcodes', text.replaceAll('06700', '06600'));
    expect((await server.get('/postcodes/06600')).body.neighbourhoods).toEqual([
      'Juárez',
      'La Roma',
      'Tabacalera',
    ]);
  });

  test('a line whose columns are shifted by an extra tab is rejected', async () => {
    expect(await faults('postcodes', line('Roma\tNorte'))).toEqual([[1, null, 'not_geonames']]);
  });

  test("another country's line is refused", async () => {
    expect(await faults('postcodes', line('Roma') + line('Waterbury').replace('MX', 'US'))).toEqual(
      [[2, null, 'not_geonames']],
    );
  });
});
