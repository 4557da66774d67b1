import {CATEGORIES} from '@patli/domain';
import {productInputSchema} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {BooleanInput, TextArrayInput, TextInput} from 'react-admin';
import {ChoiceInput} from '../../forms/choiceInputs';
import {Fields, WIDE} from '../../forms/FormParts';
import {PesosInput} from '../../forms/PesosInput';
import {RecordPage} from '../../forms/RecordPage';
import {PhotosInput} from './PhotosInput';
import {ProductStock} from './ProductStock';

const DEFAULTS = {active: true, barcode: [], imageUrls: [], tags: []};

export const ProductForm = (): ReactNode => (
  <RecordPage
    schema={productInputSchema}
    defaults={DEFAULTS}
    afterCreate="edit"
    aside={<ProductStock />}>
    <Fields title="fields.productName">
      <TextInput source="name" {...WIDE} />
      <TextInput source="brand" />
      <TextInput source="presentation" />
      <ChoiceInput
        source="category"
        choices={CATEGORIES.map(id => ({id, name: `choices.category.${id}`}))}
      />
      <PesosInput source="priceCents" helperText="products.priceHint" />
      <TextInput source="sku" />
      <BooleanInput source="active" helperText="products.activeHint" sx={{pt: {sm: 3.5}}} />
      <TextArrayInput source="barcode" helperText="products.barcodeHint" autoSelect {...WIDE} />
    </Fields>
    <PhotosInput />
    <Fields title="products.medicine">
      <TextInput source="activeIngredient" {...WIDE} />
      <TextInput source="strength" />
      <TextInput source="form" />
      <BooleanInput source="requiresPrescription" helperText={false} />
      <BooleanInput source="isGeneric" helperText={false} />
      <BooleanInput source="expressOnly" helperText="products.expressOnlyHint" {...WIDE} />
    </Fields>
    <Fields title="products.inTheApp">
      <TextInput source="description" multiline minRows={3} {...WIDE} />
      <TextArrayInput source="tags" helperText="products.tagsHint" autoSelect {...WIDE} />
    </Fields>
  </RecordPage>
);
