import {weekOf} from '@patli/domain';
import {type AdminProduct, offerInputSchema} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {BooleanInput, useGetOne} from 'react-admin';
import {useWatch} from 'react-hook-form';
import {CalendarDateInput} from '../../forms/CalendarDateInput';
import {ProductInput} from '../../forms/choiceInputs';
import {DeleteButton} from '../../forms/DeleteButton';
import {Fields, WIDE} from '../../forms/FormParts';
import {PesosInput} from '../../forms/PesosInput';
import {RecordPage, useListFilters} from '../../forms/RecordPage';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {Lines} from '../../ui/Lines';
import {Row} from '../../ui/Row';
import {thisMonday} from './OfferWeek';
import {SavingTag} from './SavingTag';

const Saving = (): ReactNode => {
  const t = useText();
  const {money} = useFormat();
  const [id, price] = useWatch({name: ['productId', 'offerPriceCents']});
  const {data: product} = useGetOne<AdminProduct>('products', {id}, {enabled: Boolean(id)});
  return (
    <Row wrap gap={2}>
      {product && <Lines main={money(product.priceCents)} detail={t('offers.listPrice')} />}
      {product && typeof price === 'number' && (
        <SavingTag listPriceCents={product.priceCents} offerPriceCents={price} />
      )}
    </Row>
  );
};

export const OfferForm = (): ReactNode => (
  <RecordPage
    schema={offerInputSchema}
    defaults={weekOf(useListFilters().week ?? thisMonday())}
    removal={<DeleteButton section="offers" />}>
    <Fields title="offers.one">
      <ProductInput />
      <PesosInput source="offerPriceCents" />
      <Saving />
      <CalendarDateInput source="startsAt" />
      <CalendarDateInput source="endsAt" />
      <BooleanInput source="membersOnly" helperText={false} {...WIDE} />
    </Fields>
  </RecordPage>
);
