import {availabilityProblem, type Problem, type Stocked} from '@patli/domain';
import {useDestination} from '../destination/useDestination';

/** Why not even one unit can be sent to the shopper's destination, if it cannot. */
export const useSaleProblem = (product: Stocked): Problem | null =>
  availabilityProblem(product, 1, useDestination().zone?.zoneType ?? null);
