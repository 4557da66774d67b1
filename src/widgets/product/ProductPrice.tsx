import type {Product} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePrice} from '../../features/catalogue/usePrice';
import {useFormat} from '../../features/localisation/useFormat';
import {space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Amount, ListAmount} from './Amount';

type ProductPriceProps = {
  product: Product;
  /** For the Product screen: adds the percentage, and leaves the member price to the screen. */
  large?: boolean;
};

export const ProductPrice = ({product, large}: ProductPriceProps): ReactNode => {
  const price = usePrice(product);
  return (
    <View>
      <View style={styles.row}>
        <Amount cents={price.unitPriceCents} variant={large ? 'display' : 'label'} />
        {price.offer && <ListAmount cents={price.listPriceCents} large={large} />}
        {large && <SavingBadge percent={price.percent} />}
      </View>
      {!large && <ClubPriceLabel price={price} />}
    </View>
  );
};

export const SavingBadge = ({percent}: {percent: number}): ReactNode =>
  percent > 0 && <Badge tone="solidOffer" label={`−${percent}%`} />;

/** Names a member's price as such, and tells everyone else what it is. */
export const ClubPriceLabel = ({price}: {price: ReturnType<typeof usePrice>}): ReactNode => {
  const {t} = useTranslation('catalogue');
  const {money} = useFormat();
  const {offer, memberOffer} = price;
  if (!memberOffer && !offer?.membersOnly) return null;
  return (
    <AppText variant="meta" weight="semibold" color="club">
      {memberOffer
        ? t('clubPriceOf', {amount: money(memberOffer.offerPriceCents)})
        : t('clubPrice')}
    </AppText>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm},
});
