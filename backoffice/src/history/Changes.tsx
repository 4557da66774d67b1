import {Box, Typography} from '@mui/material';
import type {AuditEntry} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useRecordContext} from 'react-admin';
import {fieldMessages} from '../i18n/messages/fields';
import {useText} from '../i18n/useText';
import {useDescribeValue} from './useDescribeValue';

type Field = keyof typeof fieldMessages.fields;

const ALL_FIELDS = Object.keys(fieldMessages.fields).filter(
  field => field !== 'productId',
) as Field[];

// A new record lists all of its fields, and these few say enough about it.
const HEADLINE_FIELDS: Field[] = [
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

  return (action === 'create' ? HEADLINE_FIELDS : ALL_FIELDS).map(field => {
    const change = changes[field];
    return (
      change && (
        <Typography
          key={field}
          variant="body2"
          color="textSecondary"
          sx={{overflowWrap: 'anywhere'}}>
          {t(`fields.${field}`)}:{' '}
          {action === 'update' && change.from !== null && `${describe(field, 'from')} → `}
          <Box component="span" sx={{color: 'text.primary', fontWeight: 500}}>
            {describe(field, action === 'delete' ? 'from' : 'to')}
          </Box>
        </Typography>
      )
    );
  });
};
