import type {AdminProduct} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {
  AutocompleteInput,
  type AutocompleteInputProps,
  ReferenceInput,
  useRecordContext,
} from 'react-admin';
import {useBranches} from '../api/queries';
import {useText} from '../i18n/useText';
import {joinFacts} from '../ui/Lines';
import {WIDE} from './FormParts';

export const ChoiceInput = (
  props: AutocompleteInputProps<AdminProduct, false, true>,
): ReactNode => {
  const t = useText();
  // An invalid submit focuses the input, and an open list would cover its error.
  return (
    <AutocompleteInput
      disableClearable
      openOnFocus={false}
      noOptionsText={t('list.noMatch')}
      {...props}
    />
  );
};

/** Branches that deliver, which the fulfilment centre does not. */
export const BranchInput = (): ReactNode => (
  <ChoiceInput
    source="branchId"
    choices={useBranches().filter(branch => !branch.isFulfilmentCentre)}
    translateChoice={false}
  />
);

const describeProduct = ({name, presentation, sku}: AdminProduct): string =>
  joinFacts(name, presentation, sku);

/** A saved record keeps its product. */
export const ProductInput = (): ReactNode => {
  const isSaved = useRecordContext() !== undefined;
  return (
    <ReferenceInput source="productId" reference="products" filter={{active: true}}>
      <ChoiceInput
        optionText={describeProduct}
        readOnly={isSaved}
        helperText={isSaved ? undefined : 'products.search'}
        {...WIDE}
      />
    </ReferenceInput>
  );
};
