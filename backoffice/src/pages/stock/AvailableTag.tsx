import {LOW_STOCK_QTY} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {Tag} from '../../ui/Tag';

export const AvailableTag = ({available}: {available: number}): ReactNode => {
  const t = useText();
  const {number} = useFormat();
  if (available < 0) return <Tag tone="error">{t('stock.short', {smart_count: -available})}</Tag>;
  if (available === 0) return <Tag tone="error">{t('stock.out')}</Tag>;
  if (available <= LOW_STOCK_QTY)
    return <Tag tone="warning">{t('stock.left', {smart_count: available})}</Tag>;
  return number(available);
};
