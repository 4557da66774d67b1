import {savingPercent} from '@patli/domain';
import type {AdminOffer} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {Tag} from '../../ui/Tag';

export const SavingTag = ({
  listPriceCents,
  offerPriceCents,
}: Pick<AdminOffer, 'listPriceCents' | 'offerPriceCents'>): ReactNode => {
  const t = useText();
  const {money} = useFormat();
  return offerPriceCents < listPriceCents ? (
    <Tag tone="offer">{`−${savingPercent(listPriceCents, offerPriceCents)}% · ${money(listPriceCents - offerPriceCents)}`}</Tag>
  ) : (
    <Tag tone="warning">{t('offers.noSaving')}</Tag>
  );
};
