import type {CardProcessor, ChargeOutcome} from '../../../server/src/payments/cardProcessor.ts';
import type {Ledger, LedgerEntry} from './ledger.ts';

export const CARD_FORM_PATH = '/dev/card-form';

const LOST_REPLY_TOKEN = 'tok_lost_reply';
const CAPTURED_TOKENS = ['tok_approved', LOST_REPLY_TOKEN];

const outcomeOf = (entry: LedgerEntry | undefined): ChargeOutcome =>
  entry?.captured ? {status: 'captured', reference: `cap_${entry.id}`} : {status: 'refused'};

export const createProcessor = (ledger: Ledger): CardProcessor => ({
  formUrl: CARD_FORM_PATH,

  charge: async ({chargeId: id, orderId, amountCents, cardToken}) => {
    const captured = CAPTURED_TOKENS.includes(cardToken);
    const isFirst = await ledger.record({id, orderId, amountCents, captured});
    if (isFirst && cardToken === LOST_REPLY_TOKEN) throw new Error('The reply was lost');
    return outcomeOf(await ledger.find(id));
  },

  findCharge: async chargeId => {
    const entry = await ledger.find(chargeId);
    return entry ? outcomeOf(entry) : null;
  },

  refund: async ({chargeId}) => {
    if (!(await ledger.refund(chargeId))) throw new Error('There is no such capture');
  },
});
