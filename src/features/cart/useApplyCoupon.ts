import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {checkCoupon} from '../api/cartApi';
import {couponChosen, quoteReceived} from '../redux/cartSlice';
import {useAppDispatch} from '../redux/store';
import {useQuoteBody} from './cartQueries';

/** A code that the server refuses leaves the cart as it was. */
export const useApplyCoupon = (): UseMutationResult<void, Error, string> => {
  const dispatch = useAppDispatch();
  const {lines, postcode, useRewards} = useQuoteBody();
  return useMutation({
    mutationFn: async code => {
      const quote = await checkCoupon({code, lines, postcode, useRewards});
      dispatch(couponChosen(quote.coupon));
      dispatch(quoteReceived({quote, postcode}));
    },
  });
};
