import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {type SharedValue, useAnimatedStyle} from 'react-native-reanimated';
import {createStyles} from '../../shared/theme/createStyles';
import {space} from '../../shared/theme/metrics';
import {Icon} from '../../shared/ui/Icon';

type SwipeToRemoveProps = {onRemove: () => void; children: ReactNode};

/** The drag distance, in points, beyond which releasing removes the row. */
const REMOVE_THRESHOLD = 110;

const RemoveAction = ({progress}: {progress: SharedValue<number>}): ReactNode => {
  const styles = useStyles();
  // Hidden at rest: a row with a fractional height would expose it as a hairline.
  const visibility = useAnimatedStyle(() => ({opacity: progress.get() > 0 ? 1 : 0}));
  return (
    <Animated.View style={[styles.action, visibility]}>
      <Icon glyph={Trash} color="onFill" />
    </Animated.View>
  );
};

export const SwipeToRemove = ({onRemove, children}: SwipeToRemoveProps): ReactNode => {
  const styles = useStyles();
  return (
    <Swipeable
      rightThreshold={REMOVE_THRESHOLD}
      overshootRight={false}
      onSwipeableOpen={onRemove}
      childrenContainerStyle={styles.row}
      renderRightActions={progress => <RemoveAction progress={progress} />}>
      {children}
    </Swipeable>
  );
};

const useStyles = createStyles(({colors}) => ({
  row: {backgroundColor: colors.surface},
  action: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    backgroundColor: colors.errorFill,
  },
}));
