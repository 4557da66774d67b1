import type {Product} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useSaleProblem} from '../../features/catalogue/useSaleProblem';
import {describeProblem} from '../../features/localisation/describeError';
import {AppText} from '../../shared/ui/AppText';

/** It subscribes to the destination's queries, so mount it only for a product that may have a problem. */
export const SaleProblemLabel = ({product}: {product: Product}): ReactNode => {
  const problem = useSaleProblem(product);
  return (
    problem && (
      <AppText variant="meta" weight="semibold" color="error">
        {describeProblem(problem)}
      </AppText>
    )
  );
};
