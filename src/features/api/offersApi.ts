import {nextOfferChange} from '@patli/domain';
import type {OffersPage, OffersQuery} from '@patli/domain/api';
import {useEffect} from 'react';
import {liveOffer} from '../catalogue/offerPeriod';
import {useServerNow} from './http/serverClock';
import {type ProductList, useProductPages} from './productPages';

export type OffersFilter = Partial<Omit<OffersQuery, 'page' | 'postcode'>>;

/** The phone's idea of the server's time may be a little ahead, so it may have to ask twice. */
const ASK_AGAIN_MS = 500;

/** Products on offer now. One that ends leaves on the instant, and the list is fetched again. */
export const useOffers = (filter: OffersFilter = {}): ProductList<OffersPage> => {
  const list = useProductPages<OffersPage>('/offers/active', {sort: 'saving', ...filter});
  const {refetch, dataUpdatedAt} = list.query;
  const changeAt = list.firstPage?.nextChangeAt;
  const goodUntil = changeAt ? Date.parse(changeAt) : Infinity;
  const now = useServerNow(instant =>
    instant < goodUntil
      ? goodUntil
      : nextOfferChange(list.products?.flatMap(product => product.offers) ?? [], instant),
  );
  const isOutdated = now >= goodUntil;

  useEffect(() => {
    if (!isOutdated) return;
    const timer = setTimeout(() => refetch({cancelRefetch: false}), ASK_AGAIN_MS);
    return () => clearTimeout(timer);
  }, [isOutdated, dataUpdatedAt, refetch]);

  if (!isOutdated) return list;
  const live = list.products?.filter(product => liveOffer(product, now));
  // That last week's offers are over does not show that this week has none.
  return {...list, products: live?.length ? live : undefined, firstPage: undefined};
};
