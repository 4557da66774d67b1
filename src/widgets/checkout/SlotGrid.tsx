import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SlotOffer} from '../../features/checkout/slotOffers';
import {useFormat} from '../../features/localisation/useFormat';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Bone, Shimmer} from '../../shared/ui/Skeleton';
import {Touchable} from '../../shared/ui/Touchable';

const SLOT_HEIGHT = 52;

type SlotGridProps = {
  slots: SlotOffer[];
  timeZone: string;
  selectedId?: string;
  onSelect: (id: string) => void;
};

export const SlotGrid = ({slots, timeZone, selectedId, onSelect}: SlotGridProps): ReactNode => {
  const {t} = useTranslation('checkout');
  const {timeRange} = useFormat();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {slots.map(slot => {
        const isSelected = slot.id === selectedId;
        const isFull = slot.placesLeft === 0;
        const ink = isSelected ? 'onFill' : isFull ? 'secondary' : undefined;
        return (
          <View key={slot.id} style={styles.cell}>
            <Touchable
              wide
              role="radio"
              aria-checked={isSelected}
              disabled={isFull}
              onPress={() => onSelect(slot.id)}
              style={[styles.slot, isFull && styles.full, isSelected && styles.selected]}>
              <AppText weight={isSelected ? 'semibold' : 'medium'} color={ink}>
                {timeRange(slot, timeZone)}
              </AppText>
              {slot.placesLeft <= 1 && (
                <AppText variant="caption" color={ink ?? 'warning'}>
                  {t(isFull ? 'slots.full' : 'slots.last')}
                </AppText>
              )}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
};

export const SlotGridSkeleton = (): ReactNode => {
  const styles = useStyles();
  return (
    <Shimmer style={styles.grid}>
      {Array.from({length: 10}, (_, index) => (
        <View key={index} style={styles.cell}>
          <Bone height={SLOT_HEIGHT} radius={radius.card} />
        </View>
      ))}
    </Shimmer>
  );
};

const useStyles = createStyles(({colors, isLargeText}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs},
  cell: {width: isLargeText ? '100%' : '50%', padding: space.xs},
  slot: {
    flexGrow: 1,
    minHeight: SLOT_HEIGHT,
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
