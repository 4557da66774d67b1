import Store from 'lucide-react-native/icons/store';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useBranches} from '../../features/api/branchesApi';
import {useWhereabouts} from '../../features/branches/useWhereabouts';
import {openTab} from '../../features/navigation/navigationRef';
import {EmptyState} from '../../shared/ui/EmptyState';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {BranchCardsSkeleton} from '../../widgets/branches/BranchCard';
import {BranchFinder} from '../../widgets/branches/BranchFinder';
import {MapFrame} from '../../widgets/branches/MapFrame';
import {OriginSheet} from '../../widgets/branches/OriginSheet';
import {QueryState} from '../../widgets/status/QueryState';

type SheetMode = 'open' | 'closed' | 'openWithoutOrigin' | 'openUntilLocated';

export const BranchesScreen = (): ReactNode => {
  const {t} = useTranslation(['branches', 'account']);
  const query = useBranches();
  const whereabouts = useWhereabouts();
  const [sheetMode, setSheetMode] = useState<SheetMode>('openWithoutOrigin');
  const hasBranches = Boolean(query.data?.length);
  const isSheetOpen = {
    open: true,
    closed: false,
    openWithoutOrigin: hasBranches && !whereabouts.origin && whereabouts.status !== 'locating',
    openUntilLocated: whereabouts.status !== 'found',
  }[sheetMode];

  const skeleton = (
    <View style={styles.clipped}>
      <MapFrame />
      <BranchCardsSkeleton />
    </View>
  );

  return (
    <Screen>
      <ScreenHeader attached={hasBranches || query.isLoading} title={t('account:branches')} />
      <QueryState query={query} skeleton={skeleton}>
        {branches =>
          hasBranches ? (
            <BranchFinder
              branches={branches}
              whereabouts={whereabouts}
              onChangeOrigin={() => setSheetMode('open')}
              onRefresh={() => query.refetch({throwOnError: true})}
            />
          ) : (
            <EmptyState
              icon={Store}
              hue="orange"
              title={t('none.title')}
              text={t('none.text')}
              action={{label: t('none.action'), onPress: () => openTab('Search')}}
            />
          )
        }
      </QueryState>
      {isSheetOpen && (
        <OriginSheet
          whereabouts={whereabouts}
          onLocate={() => setSheetMode('openUntilLocated')}
          onClose={() => setSheetMode('closed')}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({clipped: {flex: 1, overflow: 'hidden'}});
