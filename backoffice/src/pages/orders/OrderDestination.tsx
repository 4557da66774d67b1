import {Link, Stack, Typography} from '@mui/material';
import {formatPhone, formatStreetLine, formatTownLine} from '@patli/domain';
import type {AdminOrder} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useText} from '../../i18n/useText';
import {recipientOf} from './orderFacts';

export const OrderDestination = ({order}: {order: AdminOrder}): ReactNode => {
  const t = useText();
  const address = order.addressSnapshot;
  if (!address) return <Typography color="textSecondary">{t('orders.deletedAccount')}</Typography>;
  const phones = new Set([address.phone, order.customer?.phone ?? address.phone]);
  return (
    <Stack sx={{gap: 0.25, alignItems: 'start', overflowWrap: 'anywhere'}}>
      <b>{recipientOf(order)}</b>
      <span>{formatStreetLine(address)}</span>
      <span>{formatTownLine(address)}</span>
      {address.references && (
        <Typography variant="inherit" color="textSecondary">
          {address.references}
        </Typography>
      )}
      {[...phones].map(phone => (
        <Link key={phone} href={`tel:${phone}`} sx={{fontWeight: 600, py: 0.25}}>
          {formatPhone(phone)}
        </Link>
      ))}
    </Stack>
  );
};
