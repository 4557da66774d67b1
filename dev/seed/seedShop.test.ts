import {DAY_MS, distanceKm, locatePostcode} from '@patli/domain';
import {beforeAll, describe, expect, test} from 'vitest';
import {useServer} from '../../server/test/support/server.ts';
import accounts from '../accounts.json' with {type: 'json'};
import {readCatalogue} from './catalogue/readCatalogue.ts';
import {seedShop} from './seedShop.ts';

const rowsIn = async (server, table) =>
  (await server.sql(`SELECT count(*) FROM ${table}`))[0].count;

describe('a shop whose seed was cut short twice, then run twice at once', () => {
  const server = useServer({env: {LOG_LEVEL: 'silent'}});
  const paracetamol = async () =>
    (await server.get('/products/barcode/7501000000017', {postcode: '06700'})).body;
  const tryCoupon = async (code, qty) =>
    (
      await server.post('/coupons/validate', {
        code,
        lines: [{productId: (await paracetamol()).id, qty}],
      })
    ).body;

  const interruptAt = async (table, allowed) => {
    await server.sql(`ALTER TABLE ${table} ADD CONSTRAINT interruption CHECK (${allowed})`);
    await expect(seedShop(server.app)).rejects.toThrow("The seed's POST /admin/");
    await server.sql(`ALTER TABLE ${table} DROP CONSTRAINT interruption`);
  };

  beforeAll(async () => {
    await interruptAt('products', `sku <> '1010'`);
    await interruptAt('orders', `status <> 'out_for_delivery'`);
    await Promise.all([seedShop(server.app), seedShop(server.app)]);
  }, 600_000);

  test('holds everything once', async () => {
    expect(await rowsIn(server, 'products')).toBe(readCatalogue().length);
    expect(await rowsIn(server, 'addresses')).toBe(2);
    expect(await rowsIn(server, 'orders')).toBe(1);
    expect((await server.get('/branches')).body.items).toHaveLength(20);
  });

  test('sells the paracetamol on offer, with a reward and a gallery', async () => {
    const product = await paracetamol();
    expect(product).toMatchObject({
      name: 'Paracetamol 500 mg',
      priceCents: 42_00,
      unitPriceCents: 29_00,
      availableQty: 20,
      reward: {buyQty: 4, freeQty: 1},
    });
    expect(product.imageUrls).toHaveLength(3);
    expect((await server.get(product.thumbnailUrl)).status).toBe(200);
  });

  test.each([
    ['acido folico', /^Ácido fólico/],
    ['panales', /^Pañales/],
    ['parasetamol', /^Paracetamol/],
    ['parac', /^Paracetamol/],
    ['ibuprofneo', /^Ibuprofeno/],
    ['IBUPROFENO 400mg', /^Ibuprofeno 400 mg/],
    ['fiebre', /Paracetamol|Ibuprofeno/],
    ['loratadina 10 mg 20', /^LORATADINA 10MG C\/20 TAB/],
  ])('finds "%s"', async (q, expected) => {
    const [first] = (await server.get('/products', {q})).body.items;
    expect(`${first.name} ${first.activeIngredient}`).toMatch(expected);
  });

  test('delivers express in five states and nowhere else', async () => {
    const express = ['Ciudad de México', 'Estado de México', 'Jalisco', 'Puebla', 'Querétaro'];
    for (let block = 1; block <= 99; block++) {
      const postcode = `${block}999`.padStart(5, '0');
      const zoneType = express.includes(locatePostcode(postcode)?.state) ? 'express' : 'national';
      expect((await server.get(`/zones/${postcode}`)).body).toMatchObject({postcode, zoneType});
    }
  });

  test('has each branch near its own postcode, and serving it', async () => {
    for (const branch of (await server.get('/branches')).body.items) {
      const [postcode] = /\d{5}/.exec(branch.address);
      expect(distanceKm(branch, locatePostcode(postcode)), branch.name).toBeLessThan(7);
      expect((await server.get(`/zones/${postcode}`)).body.branchId, branch.name).toBe(branch.id);
    }
  });

  test('has a member at 3 of 4', async () => {
    const {email, password} = accounts.find(({member}) => member);
    const {token} = (await server.post('/auth/login', {email, password})).body;
    expect((await server.as(token).get('/membership')).body.rewards).toContainEqual(
      expect.objectContaining({productId: (await paracetamol()).id, unitsCounted: 3, buyQty: 4}),
    );
  });

  test.each([0, 7, 400, -800])(
    'has live offers and coupons when started %i days on',
    async days => {
      server.clock.advance(days * DAY_MS);
      await seedShop(server.app);
      expect((await server.get('/offers/active')).body.total).toBe(24);
      expect((await tryCoupon('SAVE10', 1)).message).toBe('Expired');
      expect((await tryCoupon('SALUD10', 1)).discountCents).toBeGreaterThan(0);
      expect((await tryCoupon('MENOS50', 1)).message).toBe('Minimum MXN 400');
      expect((await tryCoupon('MENOS50', 20)).discountCents).toBe(50_00);

      server.clock.advance(7 * DAY_MS);
      expect((await server.get('/offers/active')).body.total).toBe(24);
      server.clock.advance(-7 * DAY_MS);
    },
  );
});

describe('a shop with products of its own', () => {
  const server = useServer();

  test('gets no sample data and no test logins', async () => {
    const operator = await server.operator();
    await operator.post('/admin/products', {
      name: 'Gasas',
      category: 'personal_care',
      priceCents: 30_00,
    });
    await seedShop(server.app);
    expect(await rowsIn(server, 'products')).toBe(1);
    expect(await rowsIn(server, 'users')).toBe(1);
    expect(await rowsIn(server, 'coupons')).toBe(0);
  });
});
