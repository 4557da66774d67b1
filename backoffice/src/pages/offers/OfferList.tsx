import type {AdminOffer} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {DataTable} from 'react-admin';
import {useFormat} from '../../i18n/useFormat';
import {SearchFilter} from '../../lists/filters';
import {ListPage} from '../../lists/ListPage';
import {Table} from '../../lists/Table';
import {Lines} from '../../ui/Lines';
import {ProductLabel} from '../../ui/ProductLabel';
import {Tag} from '../../ui/Tag';
import {SheetActions} from '../imports/SheetActions';
import {CopyWeekButton, LiveDays, thisMonday, WeekFilter} from './OfferWeek';
import {SavingTag} from './SavingTag';

const Column = DataTable.Col<AdminOffer>;

export const OfferList = (): ReactNode => {
  const {money} = useFormat();
  return (
    <ListPage
      filters={
        <>
          <WeekFilter />
          <CopyWeekButton />
          <SearchFilter label="products.search" />
        </>
      }
      scope={{week: thisMonday()}}
      sort={{field: 'productName', order: 'ASC'}}
      actions={<SheetActions kind="offers" />}>
      <Table>
        <Column
          source="productName"
          render={offer => (
            <ProductLabel of={offer} to={`/offers/${offer.id}`}>
              {offer.membersOnly && <Tag tone="club">Club Patli</Tag>}
            </ProductLabel>
          )}
        />
        <Column
          source="offerPriceCents"
          align="right"
          render={offer => (
            <Lines
              main={money(offer.offerPriceCents)}
              detail={<s>{money(offer.listPriceCents)}</s>}
            />
          )}
        />
        <Column
          source="savingPercent"
          sortByOrder="DESC"
          render={offer => <SavingTag {...offer} />}
        />
        <Column
          source="startsAt"
          label="offers.days"
          render={offer => <LiveDays offer={offer} />}
        />
      </Table>
    </ListPage>
  );
};
