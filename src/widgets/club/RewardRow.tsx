import type {Reward} from '@patli/domain/api';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gift from 'lucide-react-native/icons/gift';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOpenProduct} from '../../features/api/productsApi';
import {unitsToGo} from '../../features/club/standing';
import {space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {Notice} from '../../shared/ui/Notice';
import {Touchable} from '../../shared/ui/Touchable';
import {ProductName} from '../product/ProductName';
import {ProductPicture} from '../product/ProductPicture';
import {RewardStamps} from '../product/RewardStamps';

/** A product of the programme, with its stamps once the count has begun. */
export const RewardRow = ({reward}: {reward: Reward}): ReactNode => {
  const {t} = useTranslation(['club', 'product']);
  const {isLargeText} = useTheme();
  const openProduct = useOpenProduct();
  const {product, buyQty, freeQty, unitsCounted} = reward;
  const progress = {counted: unitsCounted, needed: buyQty};
  return (
    <Touchable wide testID="reward" onPress={() => openProduct(product)} style={styles.reward}>
      <View style={styles.row}>
        <ProductPicture product={product} size={56} />
        <View style={styles.words}>
          <ProductName product={product} variant="body" />
          <AppText variant="meta" weight="semibold" color="club">
            {t('product:reward.terms', {buyQty, freeQty})}
          </AppText>
        </View>
        {!isLargeText && <Icon glyph={ChevronRight} color="quiet" size={20} />}
      </View>
      {unitsCounted > 0 && (
        <Notice
          stacked
          tone="club"
          icon={Gift}
          title={t('product:reward.progress', progress)}
          text={t('progress.toGo', {count: unitsToGo(reward)})}
          trailing={!isLargeText && <RewardStamps {...progress} />}
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  reward: {gap: space.sm, paddingVertical: space.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.gutter},
  words: {flex: 1},
});
