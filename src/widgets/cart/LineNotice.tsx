import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {priceAccepted} from '../../features/redux/cartSlice';
import type {CartItem} from '../../features/cart/cartView';
import {useLineFix} from '../../features/cart/useLineFix';
import {describeProblem} from '../../features/localisation/describeError';
import {useFormat} from '../../features/localisation/useFormat';
import {useAppDispatch} from '../../features/redux/store';
import {space} from '../../shared/theme/metrics';
import {Notice} from '../../shared/ui/Notice';

/** What is wrong with a line and its fix or, failing that, how its price has moved. */
export const LineNotice = ({item}: {item: CartItem}): ReactNode => {
  const {t} = useTranslation('cart');
  const {money} = useFormat();
  const dispatch = useAppDispatch();
  const fixFor = useLineFix();
  const {productId, product, problem, unitPriceCents, formerPriceCents} = item;

  if (problem) {
    return (
      <Notice
        tone="error"
        icon={CircleAlert}
        title={describeProblem(problem)}
        action={fixFor(item)}
        style={styles.notice}
      />
    );
  }
  if (formerPriceCents === null) return null;

  const hasRisen = unitPriceCents > formerPriceCents;
  return (
    <Notice
      tone={hasRisen ? 'warning' : 'success'}
      icon={hasRisen ? TrendingUp : TrendingDown}
      text={t(hasRisen ? 'line.priceRose' : 'line.priceFell', {
        from: money(formerPriceCents),
        to: money(unitPriceCents),
      })}
      action={{
        label: t('line.acceptPrice'),
        spokenLabel: t('line.acceptPriceOf', {name: product.name}),
        onPress: () => dispatch(priceAccepted({productId, unitPriceCents})),
      }}
      style={styles.notice}
    />
  );
};

const styles = StyleSheet.create({notice: {marginTop: space.sm}});
