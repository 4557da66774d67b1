import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';

/**
 * What the server relies on in any `CardProcessor`. `sandbox()` gives the `processor`,
 * `approvedToken()` and `refusedToken()`, and `money(orderId)`: the amounts that the processor's own
 * records show as `{taken, returned}`.
 */
export const cardProcessorContract = sandbox => {
  const AMOUNT = 12_345;

  const prepare = async (card = 'approvedToken') => {
    const {processor, money, ...cards} = sandbox();
    const request = {
      chargeId: randomUUID(),
      orderId: randomUUID(),
      amountCents: AMOUNT,
      cardToken: await cards[card](),
    };
    return {processor, request, money: () => money(request.orderId)};
  };

  it('names its hosted form', () => {
    expect(sandbox().processor.formUrl).toMatch(/^(\/|https:\/\/)/);
  });

  it('captures the exact amount from an approved card, and finds that charge later', async () => {
    const {processor, request, money} = await prepare();
    const outcome = await processor.charge(request);
    expect(outcome).toEqual({status: 'captured', reference: expect.stringMatching(/./)});
    expect(await processor.findCharge(request.chargeId)).toEqual(outcome);
    expect(await money()).toEqual({taken: [AMOUNT], returned: []});
  });

  it('answers a refusal instead of rejecting, and takes a new charge for that order', async () => {
    const {processor, request, money} = await prepare('refusedToken');
    expect(await processor.charge(request)).toEqual({status: 'refused'});
    expect(await processor.findCharge(request.chargeId)).toEqual({status: 'refused'});
    expect((await money()).taken).toEqual([]);
    await processor.charge({...(await prepare()).request, orderId: request.orderId});
    expect((await money()).taken).toEqual([AMOUNT]);
  });

  it('captures once for a charge id, sent again at once or later', async () => {
    const {processor, request, money} = await prepare();
    const racing = await Promise.allSettled([1, 2, 3].map(() => processor.charge(request)));
    const outcome = await processor.charge(request);
    expect(outcome.status).toBe('captured');
    for (const {value = outcome} of racing) expect(value).toEqual(outcome);
    expect((await money()).taken).toEqual([AMOUNT]);
  });

  it('finds nothing for a charge that it never saw', async () => {
    expect(await sandbox().processor.findCharge(randomUUID())).toBeNull();
  });

  it('refunds once, asked again at once or later', async () => {
    const {processor, request, money} = await prepare();
    const {reference} = await processor.charge(request);
    const refund = () =>
      processor.refund({chargeId: request.chargeId, reference, amountCents: AMOUNT});
    await Promise.allSettled([refund(), refund()]);
    await refund();
    expect(await money()).toEqual({taken: [AMOUNT], returned: [AMOUNT]});
  });

  it('rejects a refund that it did not make', async () => {
    const refund = {chargeId: randomUUID(), reference: 'unknown', amountCents: AMOUNT};
    await expect(sandbox().processor.refund(refund)).rejects.toThrow();
  });
};
