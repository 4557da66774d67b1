import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {groupByDayPeriod} from '../../features/checkout/dayPeriods';
import type {SlotOffer} from '../../features/checkout/slotOffers';
import {useFormat} from '../../features/localisation/useFormat';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, size, space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {Bone, Shimmer} from '../../shared/ui/Skeleton';
import {Touchable} from '../../shared/ui/Touchable';

const PERIOD_ICONS = {night: MoonStar, morning: Sunrise, afternoon: Sun, evening: Moon};

type SlotOptionProps = {
  slot: SlotOffer;
  timeZone: string;
  isSelected: boolean;
  onPress: () => void;
};

const SlotOption = ({slot, timeZone, isSelected, onPress}: SlotOptionProps): ReactNode => {
  const {t} = useTranslation('checkout');
  const {timeRange} = useFormat();
  const styles = useStyles();
  const isFull = slot.placesLeft === 0;
  const textColor = isSelected ? 'onFill' : isFull ? 'secondary' : undefined;
  return (
    <View style={styles.cell}>
      <Touchable
        wide
        role="radio"
        aria-checked={isSelected}
        disabled={isFull}
        onPress={onPress}
        style={[styles.slot, isFull && styles.full, isSelected && styles.selected]}>
        <AppText weight={isSelected ? 'semibold' : 'medium'} color={textColor}>
          {timeRange(slot, timeZone)}
        </AppText>
        {slot.placesLeft <= 1 && (
          <AppText variant="caption" color={textColor ?? 'warning'}>
            {t(isFull ? 'slots.full' : 'slots.last')}
          </AppText>
        )}
      </Touchable>
    </View>
  );
};

type SlotGridProps = {
  slots: SlotOffer[];
  timeZone: string;
  selectedId?: string;
  onSelect: (id: string) => void;
};

/** One day's slots under period headings, so that 2:00 is not read as two in the afternoon. */
export const SlotGrid = ({slots, timeZone, selectedId, onSelect}: SlotGridProps): ReactNode => {
  const {t} = useTranslation('checkout');
  const styles = useStyles();
  return groupByDayPeriod(slots, timeZone).map(group => (
    <View key={group.period} style={styles.group}>
      <View style={styles.heading}>
        <Icon glyph={PERIOD_ICONS[group.period]} color="secondary" size={16} />
        <AppText role="heading" variant="meta" weight="semibold" color="secondary">
          {t(`slots.periods.${group.period}`)}
        </AppText>
      </View>
      <View style={styles.grid}>
        {group.slots.map(slot => (
          <SlotOption
            key={slot.id}
            slot={slot}
            timeZone={timeZone}
            isSelected={slot.id === selectedId}
            onPress={() => onSelect(slot.id)}
          />
        ))}
      </View>
    </View>
  ));
};

export const SlotGridSkeleton = (): ReactNode => {
  const styles = useStyles();
  return (
    <Shimmer style={styles.grid}>
      {Array.from({length: 10}, (_, index) => (
        <View key={index} style={styles.cell}>
          <Bone height={size.control} radius={radius.card} />
        </View>
      ))}
    </Shimmer>
  );
};

const useStyles = createStyles(({colors, isLargeText}) => ({
  group: {gap: space.sm},
  heading: {flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: space.xs},
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs},
  cell: {width: isLargeText ? '100%' : '50%', padding: space.xs},
  slot: {
    flexGrow: 1,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radius.card,
  },
  full: {borderColor: colors.canvas, backgroundColor: colors.canvas},
  selected: {borderColor: colors.selected, backgroundColor: colors.selected},
}));
