import type {Order} from '@patli/domain/api';
import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {bindUnits} from '../../features/catalogue/productWords';
import {useFormat} from '../../features/localisation/useFormat';
import {statusLook} from '../../features/orders/orderLooks';
import {useOrderHeadline} from '../../features/orders/useOrderHeadline';
import {createStyles} from '../../shared/theme/createStyles';
import {space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Card} from '../../shared/ui/Card';
import {Icon} from '../../shared/ui/Icon';
import {Touchable} from '../../shared/ui/Touchable';
import {LineThumbnails} from './LineThumbnails';

export const OrderCard = memo(({order}: {order: Order}) => {
  const {t} = useTranslation(['orders', 'common']);
  const {money} = useFormat();
  const navigation = useNavigation();
  const styles = useStyles();
  const {status, headline} = useOrderHeadline(order);
  const {icon, tone} = statusLook(order);
  const {lines} = order;
  return (
    <Touchable
      wide
      onPress={() => navigation.navigate('Order', {orderId: order.id})}
      style={styles.container}>
      <Card>
        <View style={styles.row}>
          <View style={styles.lead}>
            <AppText variant="label">{t('order', {folio: order.folio})}</AppText>
            <AppText variant="meta" color="secondary">
              {headline}
            </AppText>
          </View>
          <Badge label={status} tone={tone} icon={icon} />
        </View>
        <View style={styles.row}>
          <LineThumbnails lines={lines} style={styles.lead} />
          <View style={styles.total}>
            <AppText variant="label" weight="bold">
              {money(order.totalCents)}
            </AppText>
            <AppText variant="meta" color="secondary">
              {t('common:items', {count: lines.reduce((count, line) => count + line.qty, 0)})}
            </AppText>
          </View>
          <Icon glyph={ChevronRight} color="quiet" size={20} />
        </View>
        <AppText variant="meta" color="secondary">
          {t('contents', {name: bindUnits(lines[0]!.name), count: lines.length - 1})}
        </AppText>
      </Card>
    </Touchable>
  );
});

const useStyles = createStyles(({isLargeText}) => ({
  container: {marginTop: space.sm},
  row: {
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    gap: space.sm,
  },
  lead: {flexGrow: 1, flexBasis: isLargeText ? '100%' : 0},
  total: isLargeText ? {flex: 1} : {alignItems: 'flex-end'},
}));
