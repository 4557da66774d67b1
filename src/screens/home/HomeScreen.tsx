import {useScrollToTop} from '@react-navigation/native';
import {type ReactNode, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {queryClient} from '../../features/api/http/queryClient';
import {space} from '../../shared/theme/metrics';
import {DeferredContent} from '../../shared/ui/DeferredContent';
import {Screen} from '../../shared/ui/Screen';
import {SectionHeader} from '../../shared/ui/SectionHeader';
import {StatusBarShade, useScrollTracking} from '../../shared/ui/StatusBarShade';
import {BuyAgainShelf} from '../../widgets/home/BuyAgainShelf';
import {CategoryTiles} from '../../widgets/home/CategoryTiles';
import {HomeHeader} from '../../widgets/home/HomeHeader';
import {HomeServices} from '../../widgets/home/HomeServices';
import {OffersCarousel} from '../../widgets/home/OffersCarousel';
import {OpenOrderCard} from '../../widgets/orders/OpenOrderCard';
import {usePullToRefresh} from '../../widgets/status/usePullToRefresh';

const refreshAll = (): Promise<void> =>
  queryClient.refetchQueries({type: 'active'}, {cancelRefetch: false, throwOnError: true});

export const HomeScreen = (): ReactNode => {
  const {t} = useTranslation('home');
  const {offset, scrollProps} = useScrollTracking();
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  return (
    <Screen darkTop>
      <ScrollView
        {...scrollProps}
        ref={scrollView}
        refreshControl={usePullToRefresh(refreshAll)}
        showsVerticalScrollIndicator={false}>
        <HomeHeader />
        <View style={styles.sections}>
          <OpenOrderCard />
          <OffersCarousel />
          <BuyAgainShelf />
          <View>
            <SectionHeader title={t('categories')} />
            <CategoryTiles />
          </View>
          <DeferredContent>
            <View>
              <SectionHeader title={t('more')} />
              <HomeServices />
            </View>
          </DeferredContent>
        </View>
      </ScrollView>
      <StatusBarShade offset={offset} />
    </Screen>
  );
};

const styles = StyleSheet.create({sections: {gap: space.xs, paddingBottom: space.md}});
