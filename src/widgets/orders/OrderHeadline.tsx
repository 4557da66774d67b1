import {formatStreetLine, isOpenStatus} from '@patli/domain';
import type {Order} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {statusLook} from '../../features/orders/orderLooks';
import {useOrderHeadline} from '../../features/orders/useOrderHeadline';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, space} from '../../shared/theme/metrics';
import {TONES} from '../../shared/theme/palette';
import {useAnnouncement} from '../../shared/ui/announcements';
import {AppText} from '../../shared/ui/AppText';
import {HeroPanel} from '../../shared/ui/HeroHeader';
import {Icon} from '../../shared/ui/Icon';

const PRIMARY_TEXT = {variant: 'title'} as const;
const SECONDARY_TEXT = {weight: 'medium'} as const;

export const OrderHeadline = ({order}: {order: Order}): ReactNode => {
  const styles = useStyles();
  const {status, headline} = useOrderHeadline(order);
  const {icon, tone} = statusLook(order);
  // An open order leads with its arrival time, and a closed one with its outcome.
  const isOpen = isOpenStatus(order.status);
  useAnnouncement(`${status}, ${headline}`);
  return (
    <HeroPanel style={styles.panel}>
      <View accessible style={styles.words}>
        <AppText testID="order-status" {...(isOpen ? SECONDARY_TEXT : PRIMARY_TEXT)} color="onFill">
          {status}
        </AppText>
        <AppText {...(isOpen ? PRIMARY_TEXT : SECONDARY_TEXT)} color="onFill">
          {headline}
        </AppText>
        {order.addressSnapshot && (
          <AppText variant="meta" color="onFill">
            {formatStreetLine(order.addressSnapshot)}
          </AppText>
        )}
      </View>
      <View style={styles.disc}>
        <Icon glyph={icon} color={TONES[tone].ink} size={28} />
      </View>
    </HeroPanel>
  );
};

const useStyles = createStyles(({colors, isLargeText}) => ({
  panel: {paddingHorizontal: space.md, paddingVertical: 14},
  words: {flex: 1},
  disc: {
    display: isLargeText ? 'none' : 'flex',
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
