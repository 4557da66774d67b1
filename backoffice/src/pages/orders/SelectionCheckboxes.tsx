import {Checkbox} from '@mui/material';
import type {AdminOrder} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useListContext} from 'react-admin';
import {useText} from '../../i18n/useText';

/** Replaces react-admin's row checkbox, whose input has no accessible name. */
export const SelectOrderCheckbox = ({order}: {order: AdminOrder}): ReactNode => {
  const t = useText();
  const {selectedIds, onToggleItem} = useListContext<AdminOrder>();
  return (
    <Checkbox
      checked={selectedIds.includes(order.id)}
      onChange={() => onToggleItem(order.id)}
      slotProps={{input: {'aria-label': t('orders.select', {folio: order.folio})}}}
    />
  );
};

export const SelectPageCheckbox = (): ReactNode => {
  const t = useText();
  const {data = [], selectedIds, onSelect} = useListContext<AdminOrder>();
  const pageIds = data.map(({id}) => id);
  return (
    <Checkbox
      checked={pageIds.every(id => selectedIds.includes(id))}
      onChange={(_event, isChecked) => onSelect(isChecked ? pageIds : [])}
      slotProps={{input: {'aria-label': t('orders.selectAll')}}}
    />
  );
};
