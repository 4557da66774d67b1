import {Box, Typography} from '@mui/material';
import type {AuditEntry} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useRecordContext} from 'react-admin';
import {isMessageKey} from '../i18n/messages';
import {useText} from '../i18n/useText';
import {useDescribeValue} from './useDescribeValue';

// A new record lists all of its fields, and these few say enough about it.
const HEADLINE_FIELDS = [
  'priceCents',
  'offerPriceCents',
  'startsAt',
  'endsAt',
  'qty',
  'value',
  'buyQty',
  'freeQty',
  'postcode',
  'zoneType',
  'branchId',
  'start',
  'capacity',
  'city',
];

export const Changes = ({action, changes}: Pick<AuditEntry, 'action' | 'changes'>): ReactNode => {
  const t = useText();
  const describeValue = useDescribeValue();
  const record = useRecordContext();

  const describe = (field: string, side: 'from' | 'to'): string => {
    const value = changes[field]![side];
    if (field !== 'value') return describeValue(field, value);
    const isPercent = (changes.type?.[side] ?? record?.type) === 'percent';
    return isPercent ? `${value}%` : describeValue('valueCents', value);
  };

  return Object.keys(changes).map(field => {
    const label = `fields.${field}`;
    const isShown = action === 'create' ? HEADLINE_FIELDS.includes(field) : field !== 'productId';
    return (
      isShown &&
      isMessageKey(label) && (
        <Typography
          key={field}
          variant="body2"
          color="textSecondary"
          sx={{overflowWrap: 'anywhere'}}>
          {t(label)}: {action === 'update' && `${describe(field, 'from')} → `}
          <Box component="span" sx={{color: 'text.primary', fontWeight: 500}}>
            {describe(field, action === 'delete' ? 'from' : 'to')}
          </Box>
        </Typography>
      )
    );
  });
};
