import {randomUUID} from 'node:crypto';
import {adminOfferSchema, adminRewardRuleSchema} from '@patli/domain/api';
import {beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {addOffer, addProduct, addProducts} from './support/catalogue.ts';
import {useServer} from './support/server.ts';

const server = useServer();
let operator, productId;
beforeAll(async () => void (operator = await server.operator()));
beforeEach(async () => void (productId = (await addProduct(server)).id));

const inShop = async () => (await server.get(`/products/${productId}`)).body;

describe('offers', () => {
  const create = (fields?) =>
    operator.post('/admin/offers', {
      productId,
      offerPriceCents: 7550,
      startsAt: '2027-01-04',
      endsAt: '2027-01-10',
      ...fields,
    });

  test('each change reaches the shop at once, and is recorded', async () => {
    const offer = adminOfferSchema.strict().parse((await create()).body);
    expect(offer).toMatchObject({
      productName: 'Paracetamol 500 mg',
      listPriceCents: 10_000,
      savingPercent: 24,
    });
    expect((await operator.get('/admin/offers', {productId})).body.items).toEqual([offer]);
    expect((await inShop()).unitPriceCents).toBe(7550);

    await operator.patch(`/admin/offers/${offer.id}`, {offerPriceCents: 6000});
    expect((await inShop()).unitPriceCents).toBe(6000);
    await operator.delete(`/admin/offers/${offer.id}`);
    expect((await inShop()).unitPriceCents).toBe(10_000);

    const {items} = (await operator.get('/admin/audit', {subjectId: offer.id})).body;
    expect(items.map(entry => [entry.action, entry.changes.offerPriceCents.to])).toEqual([
      ['delete', null],
      ['update', 6000],
      ['create', 7550],
    ]);
  });

  test.each([
    [{offerPriceCents: 10_000}, 'offer_not_lower'],
    [{endsAt: '2027-01-03'}, 'offer_dates_reversed'],
    [{productId: randomUUID()}, 'unknown_product'],
  ])('a new or edited offer is refused with its reason (%#)', async (fields, code) => {
    const refusal = {status: 422, body: {code, details: [{field: Object.keys(fields)[0]}]}};
    expect(await create(fields)).toMatchObject(refusal);
    expect(await operator.patch(`/admin/offers/${(await create()).body.id}`, fields)).toMatchObject(
      refusal,
    );
  });

  test('copying a week keeps weekdays, skips what no longer applies, and adds nothing twice', async () => {
    const [gone, cheaper, long] = await addProducts(server, [
      {active: false},
      {priceCents: 500},
      {},
    ]);
    const march = {offerPriceCents: 900, startsAt: '2027-03-03', endsAt: '2027-03-05'};
    for (const id of [productId, gone.id, cheaper.id])
      await addOffer(server, {...march, productId: id});
    await addOffer(server, {...march, productId: long.id, endsAt: '2027-03-31'});

    const copy = async () =>
      (await operator.post('/admin/offers/copy-week', {to: '2027-03-09'})).body;
    expect(await copy()).toEqual({created: 1, skipped: 3});
    expect(await copy()).toEqual({created: 0, skipped: 4});
    expect((await operator.get('/admin/offers', {week: '2027-03-14'})).body.items).toMatchObject([
      {productId, startsAt: '2027-03-10', endsAt: '2027-03-12', offerPriceCents: 900},
      {productId: long.id, startsAt: '2027-03-03'},
    ]);
  });
});

describe('reward rules', () => {
  const create = () => operator.post('/admin/reward-rules', {productId, buyQty: 4, freeQty: 1});

  test('a product has one active rule at a time', async () => {
    const rule = adminRewardRuleSchema.strict().parse((await create()).body);
    expect((await inShop()).reward).toEqual({buyQty: 4, freeQty: 1});
    expect(await create()).toMatchObject({status: 409, body: {code: 'rule_exists'}});

    const path = `/admin/reward-rules/${rule.id}`;
    expect((await operator.patch(path, {active: false})).body).toEqual({...rule, active: false});
    expect((await inShop()).reward).toBeNull();
    expect((await create()).status).toBe(201);
    expect((await operator.patch(path, {active: true})).status).toBe(409);
  });

  test('a rule cannot move to another product', async () => {
    const {body} = await operator.patch(`/admin/reward-rules/${(await create()).body.id}`, {
      productId: (await addProduct(server)).id,
    });
    expect(body.code).toBe('rule_product_fixed');
  });
});
