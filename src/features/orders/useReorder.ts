import {type Problem, problem} from '@patli/domain';
import type {Order, OrderLine, Quote} from '@patli/domain/api';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {api} from '../api/http/client';
import {fillCart} from '../cart/cartActions';
import {usePostcode} from '../destination/useDestination';

type LineChange = {line: OrderLine; shortage: Problem | null; newPriceCents: number | null};

const refill = (line: OrderLine, quote: Quote): LineChange => {
  const {productId, qty} = line;
  const product = quote.products.find(({id}) => id === productId);
  const blocker = quote.blockers.find(found => found.productId === productId);
  const isOrderable = product && (!blocker || blocker.code === 'not_enough_stock');
  const [held = 0] = isOrderable ? fillCart([{product, qty}]) : [];
  const priceCents = product && held > 0 ? product.unitPriceCents : line.unitPriceCents;
  return {
    line,
    shortage: blocker ?? (held < qty ? problem('cart_full') : null),
    newPriceCents: priceCents === line.unitPriceCents ? null : priceCents,
  };
};

/** Puts what can be had of an order in the cart, and gives the lines that differ today. */
export const useReorder = (order: Order): UseMutationResult<LineChange[], Error, void> => {
  const postcode = usePostcode();
  return useMutation({
    mutationFn: async () => {
      const lines = order.lines.map(({productId, qty}) => ({productId, qty}));
      const quote = await api.post<Quote>('/cart/quote', {lines, postcode});
      return order.lines
        .map(line => refill(line, quote))
        .filter(change => change.shortage || change.newPriceCents !== null);
    },
  });
};
