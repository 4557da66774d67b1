import type {AdminOffer} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {DataTable} from 'react-admin';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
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
  const t = useText();
  const {money} = useFormat();
  return (
    <ListPage
      filters={
        <>
          <WeekFilter />
          <SearchFilter label="products.search" />
          <CopyWeekButton />
        </>
      }
      scope={{week: thisMonday()}}
      sort={{field: 'productName', order: 'ASC'}}
      actions={<SheetActions kind="offers" />}>
      <Table>
        <Column
          source="productName"
          render={offer => <ProductLabel of={offer} to={`/offers/${offer.id}`} />}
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
        <Column
          source="membersOnly"
          label="offers.audience"
          render={offer =>
            offer.membersOnly ? <Tag tone="club">Club Patli</Tag> : t('offers.everyone')
          }
        />
      </Table>
    </ListPage>
  );
};
