import {useTranslation} from 'react-i18next';
import type {Action} from '../../shared/ui/TextButton';
import type {CartItem} from './cartView';
import {setCartQty} from './cartActions';

/** The one tap that clears a line's problem: take what is left, or remove the line. */
export const useLineFix = (): ((item: CartItem) => Action) => {
  const {t} = useTranslation('cart');
  return ({product, problem}) => {
    const qty = problem?.qty ?? 0;
    return {
      label: qty > 0 ? t('line.keep', {qty}) : t('line.remove'),
      onPress: () => setCartQty(product, qty),
    };
  };
};
