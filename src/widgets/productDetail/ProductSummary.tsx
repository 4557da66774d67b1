import type {Product} from '@patli/domain/api';
import FileText from 'lucide-react-native/icons/file-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  bindUnits,
  DETAIL_SEPARATOR,
  formatProductDetail,
} from '../../features/catalogue/productWords';
import {usePrice} from '../../features/catalogue/usePrice';
import {useSaleProblem} from '../../features/catalogue/useSaleProblem';
import {useFormat} from '../../features/localisation/useFormat';
import {space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Card} from '../../shared/ui/Card';
import {Icon} from '../../shared/ui/Icon';
import {Notice} from '../../shared/ui/Notice';
import {ClosedBranchNotice} from '../destination/ClosedBranchNotice';
import {ProductPrice} from '../product/ProductPrice';
import {BrandLink} from './BrandLink';
import {ClubNotices} from './ClubNotices';
import {StockNotice} from './StockNotice';

const LONGEST_TITLE = 48;

const PriceTerms = ({product}: {product: Product}): ReactNode => {
  const {t} = useTranslation('product');
  const {date} = useFormat();
  const {offer} = usePrice(product);
  const period =
    offer &&
    t(offer.membersOnly ? 'clubPriceUntil' : 'offerUntil', {
      date: date(Date.parse(offer.liveUntil) - 1, 'long'),
    });
  return (
    <AppText variant="meta" color="secondary">
      {[period, t('taxIncluded')].filter(Boolean).join(DETAIL_SEPARATOR)}
    </AppText>
  );
};

/** What it is, what it costs and when it arrives. */
export const ProductSummary = ({product}: {product: Product}): ReactNode => {
  const {t} = useTranslation(['product', 'catalogue']);
  const problem = useSaleProblem(product);
  const {brand, name, requiresPrescription} = product;
  const isMedicine = product.category === 'medicine' || requiresPrescription;
  const facts = [
    bindUnits(formatProductDetail(product)),
    isMedicine && !requiresPrescription && t('overTheCounter'),
  ];

  return (
    <Card testID="product-summary">
      <View style={styles.words}>
        <View style={styles.maker}>
          {brand ? <BrandLink brand={brand} /> : null}
          {product.isGeneric && <Badge tone="info" label={t('generic')} />}
        </View>
        <AppText
          role="heading"
          variant={name.length > LONGEST_TITLE ? 'heading' : 'title'}
          weight="bold">
          {bindUnits(name)}
        </AppText>
        <AppText color="secondary">{facts.filter(Boolean).join(DETAIL_SEPARATOR)}</AppText>
      </View>
      <View style={styles.words}>
        <ProductPrice large product={product} />
        <PriceTerms product={product} />
      </View>
      <View style={styles.notices}>
        <StockNotice product={product} />
        <ClosedBranchNotice />
        {requiresPrescription && (
          <Notice
            stacked
            tone="warning"
            icon={FileText}
            title={t('catalogue:prescription')}
            text={t('prescriptionCheck')}
          />
        )}
        {!problem && <ClubNotices product={product} />}
      </View>
      {isMedicine && (
        <View style={styles.legend}>
          <Icon glyph={Stethoscope} color="secondary" size={16} />
          <AppText variant="meta" weight="medium" color="secondary" style={styles.shrinking}>
            {t('legend')}
          </AppText>
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  words: {gap: 2},
  maker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  notices: {gap: space.sm},
  legend: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6},
  shrinking: {flexShrink: 1},
});
