import {dateInZone} from '@patli/domain';
import type {Coupon} from '@patli/domain/api';
import {Ticket} from 'lucide-react';
import type {ReactNode} from 'react';
import {DataTable} from 'react-admin';
import {serverNow} from '../../api/http';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {ActiveFilter, SearchFilter} from '../../lists/filters';
import {ListPage} from '../../lists/ListPage';
import {Table} from '../../lists/Table';
import {IconBadge} from '../../ui/IconBadge';
import {Lines} from '../../ui/Lines';
import {Row} from '../../ui/Row';
import {ActiveTag, Tag} from '../../ui/Tag';
import {CouponUses} from './CouponUses';

const Column = DataTable.Col<Coupon>;

export const CouponList = (): ReactNode => {
  const t = useText();
  const {money, date} = useFormat();
  const day = (instant: string): string => date(dateInZone(Date.parse(instant)), 'withYear');
  const discount = ({type, value, minSubtotalCents}: Coupon): ReactNode => (
    <Lines
      main={type === 'percent' ? `${value}%` : money(value)}
      detail={minSubtotalCents > 0 && t('coupons.minimum', {amount: money(minSubtotalCents)})}
    />
  );
  const state = ({active, validFrom, validTo}: Coupon): ReactNode => {
    if (active && serverNow() > Date.parse(validTo))
      return <Tag tone="warning">{t('coupons.expired')}</Tag>;
    if (active && serverNow() < Date.parse(validFrom))
      return <Tag tone="info">{t('coupons.upcoming')}</Tag>;
    return <ActiveTag active={active} />;
  };
  return (
    <ListPage
      filters={
        <>
          <SearchFilter label="coupons.search" />
          <ActiveFilter />
        </>
      }>
      <Table>
        <Column
          source="code"
          render={({id, code}) => (
            <Row gap={1.5}>
              <IconBadge icon={Ticket} hue="pink" />
              <Lines main={code} to={`/coupons/${id}`} />
            </Row>
          )}
        />
        <Column source="value" disableSort render={discount} />
        <Column
          source="validTo"
          label="coupons.dates"
          render={({validFrom, validTo}) => `${day(validFrom)} – ${day(validTo)}`}
        />
        <Column source="uses" disableSort render={() => <CouponUses />} />
        <Column source="active" label="fields.status" render={state} />
      </Table>
    </ListPage>
  );
};
