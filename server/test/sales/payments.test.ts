import {MINUTE_MS, PAYMENT_WINDOW_MS} from '@patli/domain';
import {describe, expect, it} from 'vitest';
import {ALL_RETURNED, ALL_TAKEN, CARD, loadedOrder, ok, refusal, useShop} from '../support/shop.ts';

const shop = useShop();

const TOTAL = 17_000;
const NO_ANSWER = new Error('No answer');
const CASH = {paymentMethod: 'cash_on_delivery', changeForCents: 20_000};

const cardOrder = async () => {
  const loaded = await loadedOrder(shop, CARD);
  const {member, order} = loaded;
  return {
    ...loaded,
    current: () => member.read(order),
    act: (action, body?) => member.post(`/orders/${order.id}/${action}`, body),
  };
};

describe('paying by card', () => {
  it('waits as pending, then confirms on capture', async () => {
    const {member, order} = await cardOrder();
    expect(order).toMatchObject({
      status: 'pending',
      paymentState: 'unpaid',
      payBy: '2027-01-07T18:30:00.000Z',
      promisedAt: null,
    });
    expect(await ok(member.pay(order))).toMatchObject({
      status: 'confirmed',
      paymentState: 'paid',
      paymentRef: expect.any(String),
      payBy: null,
      promisedAt: order.slot.end,
    });
    expect(await shop.money(order)).toEqual({taken: [TOTAL], returned: []});
  });

  it('keeps everything through a refusal, so that a retry pays the same total', async () => {
    const {member, order, taken} = await cardOrder();
    expect(await ok(member.pay(order, 'tok_refused'))).toMatchObject({
      status: 'payment_failed',
      paymentState: 'unpaid',
    });
    expect(await taken()).toEqual(ALL_TAKEN);
    const {history} = await ok(member.pay(order));
    expect(history.map(step => step.status)).toEqual([
      'pending',
      'payment_failed',
      'pending',
      'confirmed',
    ]);
    expect((await shop.money(order)).taken).toEqual([TOTAL]);
  });

  it('answers a repeated key without charging, and refuses it with another card', async () => {
    const {member, order} = await cardOrder();
    const first = await ok(member.pay(order, 'tok_refused', 'key'));
    expect(await ok(member.pay(order, 'tok_refused', 'key'))).toEqual(first);
    expect(await member.pay(order, 'tok_approved', 'key')).toMatchObject(
      refusal(422, 'idempotency_mismatch'),
    );
    expect(shop.processor.charge).toHaveBeenCalledOnce();
  });

  it('switches to pay-on-delivery after the card form is abandoned', async () => {
    const {member, order, act} = await cardOrder();
    expect((await ok(act('abandon-payment'))).status).toBe('payment_failed');
    expect(await act('payment-method', {...CASH, changeForCents: 100})).toMatchObject(
      refusal(422, 'change_too_small'),
    );
    const switched = await ok(act('payment-method', CASH));
    expect(switched).toMatchObject({...CASH, status: 'confirmed', totalCents: TOTAL});
    expect(await ok(act('payment-method', CASH))).toEqual(switched);
    expect(await member.pay(order)).toMatchObject(refusal(409, 'order_changed'));
  });

  it('leaves an unpaid order unchanged when its method is set to card_online again', async () => {
    const {member, order, act} = await cardOrder();
    const refused = await ok(member.pay(order, 'tok_refused'));
    expect(await ok(act('payment-method', CARD))).toEqual(refused);
  });

  it('cannot switch back to card_online once confirmed for pay-on-delivery', async () => {
    const {act} = await cardOrder();
    await ok(act('payment-method', CASH));
    expect(await act('payment-method', CARD)).toMatchObject(refusal(409, 'order_changed'));
  });
});

describe('a processor that does not answer', () => {
  it('leaves the order pending with no second charge, until it says what happened', async () => {
    const {member, order, act, current} = await cardOrder();
    expect(await ok(member.pay(order, 'tok_lost_reply'))).toMatchObject({
      status: 'pending',
      paymentState: 'processing',
    });
    for (const reply of [member.pay(order), act('payment-method', CASH), act('abandon-payment')]) {
      expect(await reply).toMatchObject(refusal(409, 'payment_in_progress'));
    }
    await shop.pass(MINUTE_MS);
    await expect.poll(current).toMatchObject({status: 'confirmed', paymentState: 'paid'});
    expect((await shop.money(order)).taken).toEqual([TOTAL]);
  });

  it('is sent the same charge again when the first never reached it', async () => {
    const {member, order, current} = await cardOrder();
    shop.processor.charge.mockRejectedValueOnce(NO_ANSWER);
    await ok(member.pay(order));
    await shop.pass(MINUTE_MS);
    await expect.poll(current).toMatchObject({status: 'confirmed'});
    const [first, second] = shop.processor.charge.mock.calls;
    expect(second).toEqual(first);
  });

  it('keeps the order from expiring for as long as it stays silent', async () => {
    const {member, order, current} = await cardOrder();
    shop.processor.findCharge.mockRejectedValue(NO_ANSWER);
    await ok(member.pay(order, 'tok_lost_reply'));
    await shop.pass(PAYMENT_WINDOW_MS);
    await expect.poll(() => shop.processor.findCharge).toHaveBeenCalled();
    expect((await current()).status).toBe('pending');
    shop.processor.findCharge.mockReset();
    await shop.pass(MINUTE_MS);
    await expect.poll(current).toMatchObject({status: 'confirmed'});
  });

  it('is never asked again for the money of an order that was cancelled meanwhile', async () => {
    const {member, order, current} = await cardOrder();
    shop.processor.charge.mockRejectedValueOnce(NO_ANSWER);
    await ok(member.pay(order));
    await ok(member.cancel(order));
    await shop.pass(PAYMENT_WINDOW_MS);
    await expect.poll(current).toMatchObject({status: 'cancelled', paymentState: 'unpaid'});
    expect(shop.processor.charge).toHaveBeenCalledOnce();
  });
});

describe('an order still unpaid after 30 minutes', () => {
  it('is cancelled with nobody looking at it', async () => {
    const {member, order, taken, current} = await cardOrder();
    await ok(member.pay(order, 'tok_refused'));
    await shop.pass(PAYMENT_WINDOW_MS);
    await expect.poll(taken).toEqual(ALL_RETURNED);
    expect(await current()).toMatchObject({status: 'cancelled', cancelReason: 'unpaid'});
  });

  it('stops being payable on the instant', async () => {
    const {member, order, taken, current} = await cardOrder();
    await shop.pass(PAYMENT_WINDOW_MS - 1);
    expect((await current()).status).toBe('pending');
    await shop.pass(1);
    expect(await member.pay(order)).toMatchObject(refusal(409, 'order_changed'));
    expect(await taken()).toEqual(ALL_RETURNED);
    expect(shop.processor.charge).not.toHaveBeenCalled();
  });
});

describe('refunds', () => {
  it('follow the cancelling of a paid order', async () => {
    const {member, order, current} = await cardOrder();
    await ok(member.pay(order));
    expect((await ok(member.cancel(order))).refund).toEqual({state: 'pending', amountCents: TOTAL});
    await expect.poll(current).toMatchObject({refund: {state: 'refunded'}});
    expect(await shop.money(order)).toEqual({taken: [TOTAL], returned: [TOTAL]});
  });

  it('return a capture that lands after a cancel, for which the charge held no lock', async () => {
    const {member, order, taken, current} = await cardOrder();
    shop.processor.charge.mockImplementationOnce(async request => {
      await member.cancel(order);
      return shop.standIn().charge(request);
    });
    expect((await ok(member.pay(order))).status).toBe('cancelled');
    await expect.poll(current).toMatchObject({refund: {state: 'refunded'}});
    expect(shop.processor.refund).toHaveBeenCalledOnce();
    expect(await shop.money(order)).toEqual({taken: [TOTAL], returned: [TOTAL]});
    expect(await taken()).toEqual(ALL_RETURNED);
  });

  it('are retried, stand out once stuck, and can be tried at once by an operator', async () => {
    const {member, order} = await cardOrder();
    shop.processor.refund.mockRejectedValue(NO_ANSWER);
    await ok(member.pay(order));
    await ok(member.cancel(order));
    const stuck = async () => {
      await shop.pass(MINUTE_MS);
      return (await ok(shop.operator.get('/admin/orders', {stuckRefund: true}))).items;
    };
    await expect.poll(stuck).toMatchObject([{id: order.id, refund: {isStuck: true}}]);
    expect((await ok(shop.operator.get('/admin/today'))).stuckRefunds).toBe(1);

    shop.processor.refund.mockReset();
    const {refund} = await ok(shop.operator.post(`/admin/orders/${order.id}/retry-refund`));
    expect(refund).toMatchObject({state: 'refunded', isStuck: false});
    expect((await shop.money(order)).returned).toEqual([TOTAL]);
  });
});
