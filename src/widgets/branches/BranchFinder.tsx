import type {Coordinates} from '@patli/domain';
import type {Branch} from '@patli/domain/api';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactNode, useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {overviewOf, placeBranches, type PlacedBranch} from '../../features/branches/nearness';
import type {Whereabouts} from '../../features/branches/useWhereabouts';
import {useDevice} from '../../shared/native/DeviceContext';
import {space} from '../../shared/theme/metrics';
import {FlashListCell} from '../../shared/ui/FlashListCell';
import {useBottomInset} from '../../shared/ui/useBottomInset';
import {useHandOff} from '../contact/useHandOff';
import {usePullToRefresh} from '../status/usePullToRefresh';
import {BranchCard} from './BranchCard';
import {MapFrame} from './MapFrame';
import {OriginNotice} from './OriginNotice';

type BranchFinderProps = {
  branches: readonly Branch[];
  whereabouts: Whereabouts;
  onChangeOrigin: () => void;
  onRefresh: () => Promise<unknown>;
};

/** The map and the list, in step: a pin brings up its card, and a card its pin. */
export const BranchFinder = ({
  branches,
  whereabouts,
  onChangeOrigin,
  onRefresh,
}: BranchFinderProps): ReactNode => {
  const {PinMap} = useDevice();
  const {handOff, fallbackSheet} = useHandOff();
  const animated = !useReducedMotion();
  const list = useRef<FlashListRef<PlacedBranch>>(null);
  const {origin, area} = whereabouts;
  const placed = useMemo(() => placeBranches(branches, origin), [branches, origin]);
  const pins = useMemo(() => branches.map(branch => ({...branch, title: branch.name})), [branches]);
  const [weekId, setWeekId] = useState<string | null>(null);

  // A choice holds for the origin it was made from: a new origin starts again from its nearest.
  const [choice, setChoice] = useState<{id: string; origin: Coordinates | null}>();
  const chosen = choice?.origin === origin ? placed.find(({id}) => id === choice.id) : undefined;
  const selectedId = (chosen ?? (origin && placed[0]))?.id ?? null;

  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [origin]);

  const showCard = (id: string): void => {
    setChoice({id, origin});
    void list.current?.scrollToIndex({
      index: placed.findIndex(branch => branch.id === id),
      animated,
    });
  };

  return (
    <>
      <MapFrame>
        <PinMap
          pins={pins}
          focus={chosen ? [chosen] : overviewOf(placed, origin)}
          origin={origin}
          selectedId={selectedId}
          onSelect={showCard}
          style={StyleSheet.absoluteFill}
        />
      </MapFrame>
      <FlashList
        ref={list}
        data={placed}
        keyExtractor={({id}) => id}
        maintainVisibleContentPosition={{disabled: true}}
        showsVerticalScrollIndicator={false}
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={{paddingBottom: space.md + useBottomInset()}}
        ListHeaderComponent={<OriginNotice whereabouts={whereabouts} onChange={onChangeOrigin} />}
        CellRendererComponent={FlashListCell}
        renderItem={({item}) => (
          <BranchCard
            branch={item}
            isApproximate={area !== null}
            isSelected={item.id === selectedId}
            showsWeek={item.id === weekId}
            onSelect={() => setChoice({id: item.id, origin})}
            onToggleWeek={() => setWeekId(item.id === weekId ? null : item.id)}
            onHandOff={handOff}
          />
        )}
      />
      {fallbackSheet}
    </>
  );
};
