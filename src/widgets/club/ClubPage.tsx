import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {queryClient} from '../../features/api/http/queryClient';
import {HeroHeader} from '../../shared/ui/HeroHeader';
import {ScreenScroll} from '../../shared/ui/ScreenScroll';
import {StatusBarShade, useScrollTracking} from '../../shared/ui/StatusBarShade';
import {usePullToRefresh} from '../status/usePullToRefresh';

/** The scrolling page under the card, for members and everyone else alike. */
export const ClubPage = ({card, children}: {card: ReactNode; children: ReactNode}): ReactNode => {
  const {t} = useTranslation('account');
  const {offset, scrollProps} = useScrollTracking();
  const refreshControl = usePullToRefresh(() =>
    Promise.all(
      [['membership'], ['products', '/offers/active']].map(queryKey =>
        queryClient.refetchQueries({queryKey, type: 'active'}, {throwOnError: true}),
      ),
    ),
  );
  return (
    <>
      <ScreenScroll {...scrollProps} refreshControl={refreshControl}>
        <HeroHeader large title={t('club')}>
          {card}
        </HeroHeader>
        {children}
      </ScreenScroll>
      <StatusBarShade offset={offset} />
    </>
  );
};
