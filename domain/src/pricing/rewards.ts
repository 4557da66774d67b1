export type RewardTerms = {buyQty: number; freeQty: number};
export type RewardBalance = {unitsCounted: number; freeAvailable: number};

/** A member's balance once `paidUnits` more have been delivered. */
export const creditReward = (
  balance: RewardBalance,
  {buyQty, freeQty}: RewardTerms,
  paidUnits: number,
): RewardBalance => {
  const units = balance.unitsCounted + paidUnits;
  return {
    unitsCounted: units % buyQty,
    freeAvailable: balance.freeAvailable + Math.floor(units / buyQty) * freeQty,
  };
};
