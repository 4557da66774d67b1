import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {type SharedValue, useAnimatedStyle} from 'react-native-reanimated';
import {createStyles} from '../../shared/theme/createStyles';
import {space} from '../../shared/theme/metrics';
import {Icon} from '../../shared/ui/Icon';

type SwipeToRemoveProps = {
  onRemove: () => void;
  onSwiping: (isSwiping: boolean) => void;
  children: ReactNode;
};

const COMMITTING_DRAG = 110;

const Bin = ({progress}: {progress: SharedValue<number>}): ReactNode => {
  // At rest its red would bleed around the row's edges.
  const reveal = useAnimatedStyle(() => ({opacity: progress.get() > 0 ? 1 : 0}));
  return (
    <Animated.View style={[useStyles().behind, reveal]}>
      <Icon glyph={Trash} color="onFill" />
    </Animated.View>
  );
};

export const SwipeToRemove = ({onRemove, onSwiping, children}: SwipeToRemoveProps): ReactNode => {
  const styles = useStyles();
  return (
    <Swipeable
      rightThreshold={COMMITTING_DRAG}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableClose={() => onSwiping(false)}
      onSwipeableOpen={onRemove}
      childrenContainerStyle={styles.front}
      renderRightActions={progress => <Bin progress={progress} />}>
      {children}
    </Swipeable>
  );
};

const useStyles = createStyles(({colors}) => ({
  front: {backgroundColor: colors.surface},
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    backgroundColor: colors.errorFill,
  },
}));
