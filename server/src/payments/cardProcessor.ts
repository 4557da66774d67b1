export type ChargeOutcome = {status: 'captured'; reference: string} | {status: 'refused'};

/**
 * What the server needs from a card processor. A method rejects when the processor gave no
 * definite answer; only a `refused` outcome means that no money moved.
 */
export type CardProcessor = {
  /** The hosted form that turns a card into a token. A path is relative to the API's address. */
  formUrl: string;
  /** Repeating a `chargeId` gives the first outcome and captures nothing more. */
  charge: (request: {
    chargeId: string;
    orderId: string;
    amountCents: number;
    cardToken: string;
  }) => Promise<ChargeOutcome>;
  /** Null when the processor has never seen this `chargeId`. */
  findCharge: (chargeId: string) => Promise<ChargeOutcome | null>;
  /** Returns the whole capture. Repeating it returns nothing more. */
  refund: (request: {chargeId: string; reference: string; amountCents: number}) => Promise<void>;
};
