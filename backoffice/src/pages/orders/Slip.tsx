import {Box, Stack} from '@mui/material';
import {awaitsPayment} from '@patli/domain';
import type {AdminOrder} from '@patli/domain/api';
import {Square} from 'lucide-react';
import type {ReactNode} from 'react';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {radius} from '../../theme/tokens';
import {joinFacts, Lines} from '../../ui/Lines';
import {Row} from '../../ui/Row';
import {Wordmark} from '../../ui/Wordmark';
import {OrderPayment, OrderTotals} from './OrderAmounts';
import {OrderDestination} from './OrderDestination';
import {needsPrescription, promiseOf} from './orderFacts';

export const Slip = ({order}: {order: AdminOrder}): ReactNode => {
  const t = useText();
  const format = useFormat();
  const promise = promiseOf(order, format);
  return (
    <Stack component="article" aria-label={order.folio} sx={paperSx}>
      <Row spread>
        <Wordmark size={30} />
        <Box component="h2" sx={{m: 0, fontSize: 26}}>
          {order.folio}
        </Box>
      </Row>
      {(awaitsPayment(order.status) || order.status === 'cancelled') && (
        <Box component="b" sx={frameSx}>
          {joinFacts(t('slip.doNotDeliver'), t(`choices.status.${order.status}`))}
        </Box>
      )}
      <Lines
        main={joinFacts(t(`choices.mode.${order.mode}`), promise?.day, promise?.time)}
        detail={joinFacts(
          order.branchName,
          t('slip.placed', {when: format.dayAndTime(order.createdAt, order.timeZone)}),
        )}
      />
      <hr />
      <OrderDestination order={order} />
      {order.tracking && <b>{joinFacts(order.tracking.carrier, order.tracking.number)}</b>}
      <hr />
      {order.lines.map(line => (
        <Row key={line.productId} sx={{alignItems: 'start'}}>
          <Square />
          <Lines
            main={`${line.qty} × ${line.name}`}
            detail={joinFacts(
              line.sku,
              line.presentation,
              line.freeQty > 0 && t('orders.free', {qty: line.freeQty}),
            )}
          />
          <Box sx={{ml: 'auto'}}>{format.money(line.qty * line.unitPriceCents)}</Box>
        </Row>
      ))}
      <hr />
      <OrderTotals order={order} />
      <Box sx={frameSx}>
        <OrderPayment order={order} />
      </Box>
      {needsPrescription(order) && (
        <Stack sx={{...frameSx, gap: 1}}>
          <b>{t('orders.checkPrescription')}</b>
          {order.lines
            .filter(line => line.requiresPrescription)
            .map(line => (
              <Row key={line.productId}>
                <Square />
                {line.name}
              </Row>
            ))}
          <Box sx={blankSx}>{t('slip.licence')}</Box>
        </Stack>
      )}
      <Box sx={blankSx}>{t('slip.signature')}</Box>
    </Stack>
  );
};

// Black on white in either theme, since receipt printers have no greys.
const paperSx = {
  width: '100%',
  maxWidth: 420,
  gap: 1.5,
  p: 3,
  bgcolor: 'common.white',
  borderRadius: `${radius.picture}px`,
  typography: 'body2',
  '&&, && *': {color: 'common.black'},
  '> *': {breakInside: 'avoid'},
  hr: {width: '100%', m: 0, border: 0, borderTop: '1px dashed'},
  '@media print': {p: '3mm', mx: 'auto', '&:not(:last-of-type)': {breakAfter: 'page'}},
};
const frameSx = {p: 1.5, border: 2, borderRadius: 3};
const blankSx = {mt: 4, pt: 0.5, borderTop: 1, typography: 'caption', textAlign: 'center'};
