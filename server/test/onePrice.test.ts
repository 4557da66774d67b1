import {randomUUID} from 'node:crypto';
import {DAY_MS, offerWindow, priceProduct, shiftDate} from '@patli/domain';
import fc from 'fast-check';
import {beforeAll, describe, expect, test} from 'vitest';
import {saveOffers} from '../src/offers/saveOffers.ts';
import {addProducts} from './support/catalogue.ts';
import {START_TIME, useServer} from './support/server.ts';

const server = useServer();

const offerArbitrary = fc.record({
  percent: fc.constantFrom(30, 50, 80, 80, 95, 100, 120),
  firstDay: fc.integer({min: -2, max: 1}),
  days: fc.integer({min: 0, max: 3}),
  membersOnly: fc.boolean(),
});
const productArbitrary = fc.record({
  pesos: fc.integer({min: 1, max: 900}),
  category: fc.constantFrom('medicine', 'baby'),
  active: fc.constantFrom(true, true, true, true, false),
  offers: fc.array(offerArbitrary, {maxLength: 3}),
});

// "caja" is broad, "crema" is never cheap, "gotas" is rare, and "li" starts hundreds of words.
const nameFor = (pesos, at) => {
  const line = [...at.toString(7)].map(digit => 'bdfjmnp'[digit]).join('');
  return `${at % 60 ? (pesos > 600 ? 'Crema' : 'Jarabe') : 'Gotas'} caja ${at % 3 ? '' : `li${line}`}`;
};

let catalogue;
const shoppers = {};

beforeAll(async () => {
  const drawn = fc.sample(productArbitrary, {numRuns: 3600, seed: 7, unbiased: true});
  const products = await addProducts(
    server,
    drawn.map(({pesos, category, active}, at) => ({
      name: nameFor(pesos, at),
      priceCents: pesos * 100,
      category,
      active: active && at < 700,
    })),
  );
  catalogue = products.map(product => ({...product, offers: []}));
  for (const [at, {pesos, offers}] of drawn.slice(0, 700).entries()) {
    for (const {percent, firstDay, days, membersOnly} of offers) {
      const startsAt = shiftDate('2027-01-07', firstDay);
      const terms = {
        id: randomUUID(),
        productId: products[at].id,
        offerPriceCents: pesos * percent,
        membersOnly,
        startsAt,
        endsAt: shiftDate(startsAt, days),
      };
      catalogue[at].offers.push({...terms, ...offerWindow(startsAt, terms.endsAt)});
    }
  }
  await saveOffers(
    server.database,
    catalogue.flatMap(({offers}) => offers),
  );
  const operator = await server.operator();
  for (const product of catalogue.slice(0, 20)) {
    const edit = {priceCents: product.priceCents * 2, category: 'baby'};
    await operator.patch(`/admin/products/${product.id}`, edit);
    Object.assign(product, edit);
  }
  Object.assign(shoppers, {guest: server, member: await server.member()});
});

const everyPage = async (client, path, query) => {
  const items = [];
  for (let page = 1; ; page++) {
    const {body} = await client.get(path, {...query, page});
    items.push(...body.items);
    if (page * 20 >= body.total) {
      expect([body.total, body.totalIsCapped]).toEqual([items.length, false]);
      return items.map(({id, unitPriceCents}) => [id, unitPriceCents]);
    }
  }
};

describe.each([
  ['guest', 0],
  ['member', 1],
])('every list agrees with priceProduct for a %s', (who, daysLater) => {
  const now = Date.parse(START_TIME) + daysLater * DAY_MS;
  beforeAll(() => server.clock.set(now));

  const pays = (product, isMember = who === 'member') =>
    priceProduct(product, {now, isMember}).unitPriceCents;
  const matching = ({q = '', category, onOffer}) =>
    catalogue.filter(
      product =>
        product.active &&
        ` ${product.name.toLowerCase()}`.includes(` ${q}`) &&
        (!category || product.category === category) &&
        (!onOffer || pays(product, true) < product.priceCents),
    );
  const orderedBy = (keyOf, products) =>
    products
      .toSorted((a, b) => keyOf(a) - keyOf(b) || (a.id < b.id ? -1 : 1))
      .map(product => [product.id, pays(product)]);

  test.each([
    {},
    {category: 'baby'},
    {onOffer: true},
    {onOffer: true, category: 'baby'},
    {q: 'caja'},
    {q: 'caja', onOffer: true},
    {q: 'jarabe', category: 'baby'},
    {q: 'crema'},
    {q: 'gotas'},
    {q: 'li'},
    {q: 'caja li'},
  ])('%j in each order', async filter => {
    const listed = sort => everyPage(shoppers[who], '/products', {...filter, sort});
    const expected = orderedBy(pays, matching(filter));
    expect(expected.length).toBeGreaterThan(5);
    expect(await listed('price_asc')).toEqual(expected);
    expect(await listed('price_desc')).toEqual(expected.toReversed());
    expect((await listed('relevance')).sort()).toEqual(expected.sort());
  });

  test("offers by saving, with those for members alone after the shopper's own", async () => {
    const share = product =>
      pays(product) < product.priceCents
        ? pays(product) / product.priceCents
        : 1 + pays(product, true) / product.priceCents;
    expect(await everyPage(shoppers[who], '/offers/active', {})).toEqual(
      orderedBy(share, matching({onOffer: true})),
    );
  });

  test('member offers, in the order of the member price', async () => {
    const forMembers = matching({}).filter(product => pays(product, true) < pays(product, false));
    const query = {membersOnly: true, sort: 'price_asc'};
    expect(await everyPage(shoppers[who], '/offers/active', query)).toEqual(
      orderedBy(product => pays(product, true), forMembers),
    );
  });
});
