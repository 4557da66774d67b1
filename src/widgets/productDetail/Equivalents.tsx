import type {Product} from '@patli/domain/api';
import {Fragment, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useProductPages} from '../../features/api/productPages';
import {radius} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Card, Divider} from '../../shared/ui/Card';
import {SectionHeader} from '../../shared/ui/SectionHeader';
import {Bone, Shimmer} from '../../shared/ui/Skeleton';
import {SectionState} from '../status/SectionState';
import {EquivalentRow} from './EquivalentRow';

const COLLAPSED_ROW_COUNT = 2;

const EquivalentsSkeleton = (): ReactNode => (
  <Card>
    <Shimmer>
      <Bone height={64} radius={radius.picture} />
    </Shimmer>
  </Card>
);

type EquivalentsProps = {product: Product; isLeading: boolean};

/** Products with the same active ingredient, strength and form, in ascending order of price. */
export const Equivalents = ({product, isLeading}: EquivalentsProps): ReactNode => {
  const {t} = useTranslation('product', {keyPrefix: 'equivalents'});
  const {products, firstPage, query} = useProductPages(`/products/${product.id}/equivalents`);
  const [isExpanded, setExpanded] = useState(false);
  if (products?.length === 0) return null;

  const total = firstPage?.total ?? 0;
  const isCollapsed = !isLeading && !isExpanded && total > COLLAPSED_ROW_COUNT;
  const expandAction = {label: t('seeAll', {total}), onPress: () => setExpanded(true)};

  return (
    <View testID="equivalents">
      <SectionHeader title={t('title')} action={isCollapsed ? expandAction : undefined} />
      {products ? (
        <Card>
          {products.slice(0, isCollapsed ? COLLAPSED_ROW_COUNT : undefined).map(equivalent => (
            <Fragment key={equivalent.id}>
              <EquivalentRow product={equivalent} />
              <Divider />
            </Fragment>
          ))}
          {!isCollapsed && query.hasNextPage && (
            <Button
              compact
              variant="secondary"
              label={t('more')}
              loading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
          <AppText variant="meta" color="secondary">
            {t('note')}
          </AppText>
        </Card>
      ) : (
        <SectionState query={query} skeleton={<EquivalentsSkeleton />} />
      )}
    </View>
  );
};
