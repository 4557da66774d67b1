import type {SearchPage} from '@patli/domain/api';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ProductList} from '../../features/api/productPages';
import {space} from '../../shared/theme/metrics';
import {useAnnouncement} from '../../shared/ui/announcements';
import {AppText} from '../../shared/ui/AppText';
import {Notice} from '../../shared/ui/Notice';

type ResultsSummaryProps = {list: ProductList<SearchPage>; typed?: string};

/** How many were found, and under which spelling: look-alike names may be different medicines. */
export const ResultsSummary = ({
  list: {firstPage, products},
  typed,
}: ResultsSummaryProps): ReactNode => {
  const {t} = useTranslation(['search', 'offers']);
  const {total = 0, totalIsCapped, correctedQuery} = firstPage ?? {};
  const count = totalIsCapped
    ? t('offers:manyProducts', {total})
    : t('offers:products', {count: total});
  const correction =
    correctedQuery && total > 0 ? t('corrected.title', {query: correctedQuery}) : undefined;
  useAnnouncement(correction);
  useAnnouncement(total > 0 ? count : undefined);

  return (
    <View style={styles.summary}>
      {correction ? (
        <Notice
          stacked
          tone="warning"
          icon={SpellCheck}
          title={correction}
          text={t('corrected.text', {query: typed})}
        />
      ) : null}
      {products?.length ? (
        <AppText variant="meta" color="secondary" style={styles.count}>
          {firstPage ? count : t('seenOnly')}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {minHeight: 38, gap: 10, paddingVertical: 10, paddingHorizontal: space.gutter},
  count: {paddingHorizontal: space.xs},
});
