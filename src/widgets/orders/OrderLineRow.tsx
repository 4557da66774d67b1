import type {OrderLine} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {bindUnits} from '../../features/catalogue/productWords';
import {useFormat} from '../../features/localisation/useFormat';
import {createStyles} from '../../shared/theme/createStyles';
import {space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {ProductPicture} from '../product/ProductPicture';

export const OrderLineRow = ({line}: {line: Omit<OrderLine, 'orderId'>}): ReactNode => {
  const {t} = useTranslation(['orders', 'common']);
  const {money} = useFormat();
  const styles = useStyles();
  const {qty, freeQty, presentation} = line;
  return (
    <View style={styles.row}>
      <ProductPicture product={line} size={48} />
      <View style={styles.body}>
        <View style={styles.description}>
          <AppText weight="semibold">{bindUnits(line.name)}</AppText>
          <AppText variant="meta" color="secondary">
            {presentation ? `${qty} × ${bindUnits(presentation)}` : t('common:items', {count: qty})}
          </AppText>
          {line.requiresPrescription && (
            <AppText variant="meta" weight="medium" color="warning">
              {t('prescription')}
            </AppText>
          )}
        </View>
        <View style={styles.amount}>
          <AppText weight="medium">{money(qty * line.unitPriceCents)}</AppText>
          {freeQty > 0 && (
            <AppText variant="meta" weight="semibold" color="club">
              {t('free', {count: freeQty})}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
};

const useStyles = createStyles(({isLargeText}) => ({
  row: {
    flexDirection: 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    gap: space.gutter,
    paddingRight: space.xs,
  },
  body: isLargeText
    ? {flex: 1}
    : {flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.gutter},
  description: isLargeText ? {} : {flex: 1},
  amount: {alignItems: isLargeText ? 'flex-start' : 'flex-end'},
}));
