import {randomUUID} from 'node:crypto';
import Fastify from 'fastify';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {createDatabase, dropDatabase} from '../../../dev/server/databases.ts';
import {createPaymentStandIn} from '../../../dev/server/payments/index.ts';
import {createPushStandIn} from '../../../dev/server/push.ts';
import {cardProcessorContract} from '../support/cardProcessorContract.ts';
import {uniqueDatabaseUrl} from '../support/templateDatabase.ts';

const databaseUrl = uniqueDatabaseUrl();
const fastify = Fastify();
const push = createPushStandIn();
const get = (url, query) => fastify.inject({url, query});
let payments;

beforeAll(async () => {
  await createDatabase(databaseUrl);
  payments = await createPaymentStandIn(databaseUrl);
  for (const standIn of [payments, push]) standIn.routes(fastify);
});
afterAll(async () => {
  await payments.close();
  await dropDatabase(databaseUrl);
});

describe('the card stand-in', () => {
  cardProcessorContract(() => ({
    processor: payments.cardProcessor,
    approvedToken: () => 'tok_approved',
    refusedToken: () => 'tok_refused',
    money: async orderId => {
      const {captures, refunds} = (await get('/dev/payments', {orderId})).json();
      const amounts = entries => entries.map(entry => entry.amountCents);
      return {taken: amounts(captures), returned: amounts(refunds)};
    },
  }));

  it('words its form, and the amount, in the language asked for', async () => {
    const form = async language =>
      (await get('/dev/card-form', {language, amountCents: '108000'})).body;
    expect(await form('en')).toContain('Pay MXN 1,080');
    expect(await form('es')).toContain('Pagar $1,080.00');
  });
});

describe('the push stand-in', () => {
  it("holds a poll until that token's next notification", async () => {
    const token = randomUUID();
    const {cursor} = (await get('/dev/push', {token})).json();
    const poll = get('/dev/push', {token, after: cursor}).then(reply => reply.json());
    await push.pushSender.send({token: 'another', platform: 'ios'}, {id: 'theirs'});
    await push.pushSender.send({token, platform: 'ios'}, {id: 'ours'});
    expect(await poll).toEqual({items: [{id: 'ours'}], cursor: cursor + 2});
  });
});
