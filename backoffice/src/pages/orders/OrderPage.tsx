import {Box, Button, Divider, Typography} from '@mui/material';
import type {AdminOrder} from '@patli/domain/api';
import {Gift, Printer} from 'lucide-react';
import type {ReactNode} from 'react';
import {useGetOne} from 'react-admin';
import {Link, useParams} from 'react-router-dom';
import {WATCH_LATENESS} from '../../api/queries';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {IconBadge} from '../../ui/IconBadge';
import {joinFacts, Lines} from '../../ui/Lines';
import {Loaded} from '../../ui/Loaded';
import {Columns, Page} from '../../ui/Page';
import {Panel} from '../../ui/Panel';
import {ProductLabel} from '../../ui/ProductLabel';
import {Row} from '../../ui/Row';
import {Tag} from '../../ui/Tag';
import {Timeline} from '../../ui/Timeline';
import {AdvanceButton} from './AdvanceButton';
import {CancelButton} from './CancelButton';
import {OrderPayment, OrderTotals} from './OrderAmounts';
import {OrderDestination} from './OrderDestination';
import {promiseOf} from './orderFacts';
import {OrderNotices} from './OrderNotices';
import {OrderProgress} from './OrderProgress';
import {MODE_ICONS, OrderTags} from './OrderTags';
import {TrackingPanel} from './TrackingPanel';

type OrderProps = {order: AdminOrder};

const LinesPanel = ({order}: OrderProps): ReactNode => {
  const t = useText();
  const {money} = useFormat();
  return (
    <Panel title={t('products.title')}>
      {order.lines.map(line => (
        <Row key={line.productId} gap={1.5}>
          <Box sx={{minWidth: 32, fontSize: '1.125rem', fontWeight: 700, whiteSpace: 'nowrap'}}>
            {line.qty} ×
          </Box>
          <ProductLabel of={line} to={`/products/${line.productId}`}>
            {line.requiresPrescription && <Tag tone="warning">{t('products.prescription')}</Tag>}
            {line.freeQty > 0 && (
              <Tag tone="club" icon={Gift}>
                {t('orders.free', {qty: line.freeQty})}
              </Tag>
            )}
          </ProductLabel>
          <Box component="b" sx={{ml: 'auto'}}>
            {money(line.qty * line.unitPriceCents)}
          </Box>
        </Row>
      ))}
      <Divider />
      <OrderTotals order={order} />
    </Panel>
  );
};

const StepsPanel = ({order}: OrderProps): ReactNode => {
  const t = useText();
  const format = useFormat();
  return (
    <Panel title={t('history.title')}>
      <Timeline>
        {order.history.map(({status, at, actor, operatorEmail}, index) => (
          <li key={index}>
            <Lines
              main={t(`choices.status.${status}`)}
              detail={joinFacts(
                format.dayAndTime(at, order.timeZone),
                operatorEmail ?? t(`choices.actor.${actor}`),
              )}
            />
          </li>
        ))}
      </Timeline>
    </Panel>
  );
};

const Aside = ({order}: OrderProps): ReactNode => {
  const t = useText();
  const promise = promiseOf(order, useFormat());
  return (
    <>
      <Panel title={t('fields.mode')}>
        <Row gap={1.5}>
          <IconBadge icon={MODE_ICONS[order.mode]} hue={order.isLate ? 'red' : 'violet'} />
          <Lines
            main={promise && `${promise.day}, ${promise.time}`}
            detail={joinFacts(t(`choices.mode.${order.mode}`), order.branchName)}
          />
        </Row>
        <OrderDestination order={order} />
      </Panel>
      <Panel title={t('orders.payment')}>
        <OrderPayment order={order} />
        {order.paymentRef && (
          <Typography variant="caption" color="textSecondary" sx={{overflowWrap: 'anywhere'}}>
            {t('orders.paymentRef', {reference: order.paymentRef})}
          </Typography>
        )}
      </Panel>
    </>
  );
};

export const OrderPage = (): ReactNode => {
  const t = useText();
  const query = useGetOne<AdminOrder>('orders', {id: useParams().id}, WATCH_LATENESS);
  return (
    <Loaded query={query}>
      {order => (
        <Page
          key={order.id}
          title={t('orders.one', {folio: order.folio})}
          subtitle={<OrderTags order={order} />}
          backTo="/orders"
          actions={
            <>
              <CancelButton order={order} />
              <Button
                component={Link}
                to={`/orders/slips/${order.id}`}
                variant="outlined"
                startIcon={<Printer />}>
                {t('slip.title', {smart_count: 1})}
              </Button>
              <AdvanceButton order={order} variant="contained" />
            </>
          }>
          <OrderNotices order={order} />
          <OrderProgress status={order.status} />
          <Columns fitsTablet aside={<Aside order={order} />}>
            <LinesPanel order={order} />
            <TrackingPanel order={order} />
            <StepsPanel order={order} />
          </Columns>
        </Page>
      )}
    </Loaded>
  );
};
