import type {Reward} from '@patli/domain/api';

export type Standing = {
  /** Products with free units waiting. */
  earned: Reward[];
  freeUnits: number;
  /** Counts that have begun, the nearest to a free unit first. */
  underWay: Reward[];
  notStarted: Reward[];
};

export const unitsToGo = ({buyQty, unitsCounted}: Reward): number => buyQty - unitsCounted;

export const standingOf = (rewards: readonly Reward[] = []): Standing => {
  const running = rewards.filter(({active, product}) => active && product.active);
  return {
    earned: rewards.filter(reward => reward.freeAvailable > 0),
    freeUnits: rewards.reduce((sum, reward) => sum + reward.freeAvailable, 0),
    underWay: running
      .filter(reward => reward.unitsCounted > 0)
      .sort((a, b) => unitsToGo(a) - unitsToGo(b)),
    notStarted: running.filter(reward => reward.unitsCounted === 0),
  };
};
