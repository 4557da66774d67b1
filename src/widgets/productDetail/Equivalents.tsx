import type {Product} from '@patli/domain/api';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {Fragment, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useProductPages} from '../../features/api/productPages';
import {describeError} from '../../features/localisation/describeError';
import {radius} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Card, Divider} from '../../shared/ui/Card';
import {Notice} from '../../shared/ui/Notice';
import {SectionHeader} from '../../shared/ui/SectionHeader';
import {Bone, Shimmer} from '../../shared/ui/Skeleton';
import {EquivalentRow} from './EquivalentRow';

const FIRST_FEW = 2;

type EquivalentsProps = {product: Product; isLeading: boolean};

/** The same ingredient, strength and form under other names, cheapest first. */
export const Equivalents = ({product, isLeading}: EquivalentsProps): ReactNode => {
  const {t} = useTranslation(['product', 'common']);
  const {products, firstPage, query} = useProductPages(`/products/${product.id}/equivalents`);
  const [isUnfolded, setUnfolded] = useState(false);
  if (products?.length === 0) return null;

  const total = firstPage?.total ?? 0;
  const isFolded = !isLeading && !isUnfolded && total > FIRST_FEW;
  const unfold = {label: t('equivalents.seeAll', {total}), onPress: () => setUnfolded(true)};

  const renderAbsence = (): ReactNode => {
    if (query.isPaused)
      return <Notice tone="neutral" icon={WifiOff} text={t('common:offlineText')} />;
    if (query.error && !query.isFetching) {
      const retry = {label: t('common:retry'), onPress: query.refetch};
      return (
        <Notice tone="error" icon={CircleAlert} text={describeError(query.error)} action={retry} />
      );
    }
    return (
      <Shimmer>
        <Bone height={64} radius={radius.picture} />
      </Shimmer>
    );
  };

  return (
    <View testID="equivalents">
      <SectionHeader title={t('equivalents.title')} action={isFolded ? unfold : undefined} />
      <Card>
        {products?.slice(0, isFolded ? FIRST_FEW : undefined).map(equivalent => (
          <Fragment key={equivalent.id}>
            <EquivalentRow product={equivalent} />
            <Divider />
          </Fragment>
        )) ?? renderAbsence()}
        {!isFolded && query.hasNextPage && (
          <Button
            compact
            variant="secondary"
            label={t('equivalents.more')}
            loading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
        <AppText variant="meta" color="secondary">
          {t('equivalents.note')}
        </AppText>
      </Card>
    </View>
  );
};
