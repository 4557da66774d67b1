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

export const OrderLineRow = ({line}: {line: OrderLine}): ReactNode => {
  const {t} = useTranslation(['orders', 'common']);
  const {money} = useFormat();
  const styles = useStyles();
  const facts = [
    t('common:items', {count: line.qty}),
    line.freeQty > 0 && t('free', {count: line.freeQty}),
    line.requiresPrescription && t('prescription'),
  ];
  return (
    <View style={styles.row}>
      <ProductPicture product={line} size={48} />
      <View style={styles.body}>
        <View style={styles.words}>
          <AppText weight="semibold">{bindUnits(line.name)}</AppText>
          <AppText variant="meta" color="secondary">
            {`${bindUnits(line.presentation)}\n${facts.filter(Boolean).join(' · ')}`.trim()}
          </AppText>
        </View>
        <AppText weight="medium">{money(line.qty * line.unitPriceCents)}</AppText>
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
  words: isLargeText ? {} : {flex: 1},
}));
