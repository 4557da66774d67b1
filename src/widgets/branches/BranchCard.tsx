import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDistance, type PlacedBranch} from '../../features/branches/nearness';
import {callTo, directionsTo, type HandOff} from '../../features/contact/handOffs';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, size, space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {Bone, Shimmer} from '../../shared/ui/Skeleton';
import {Touchable} from '../../shared/ui/Touchable';
import {BranchHours} from './BranchHours';

type BranchCardProps = {
  branch: PlacedBranch;
  isApproximate: boolean;
  isSelected: boolean;
  showsWeek: boolean;
  onSelect: () => void;
  onToggleWeek: () => void;
  onHandOff: (target: HandOff) => void;
};

export const BranchCard = ({
  branch,
  isApproximate,
  isSelected,
  showsWeek,
  onSelect,
  onToggleWeek,
  onHandOff,
}: BranchCardProps): ReactNode => {
  const {t} = useTranslation('branches');
  const styles = useStyles();
  const {name, address, km} = branch;
  const distance = km === null ? null : formatDistance(km, isApproximate);
  return (
    <Card testID="branch" style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        wide
        role="radio"
        aria-checked={isSelected}
        accessibilityHint={t('showOnMap')}
        onPress={onSelect}
        style={styles.place}>
        <View style={styles.headline}>
          <AppText variant="label" style={styles.name}>
            {name}
          </AppText>
          {distance ? (
            <AppText weight="semibold" color="link">
              {isApproximate ? t('about', {distance}) : distance}
            </AppText>
          ) : null}
        </View>
        {address ? (
          <AppText variant="meta" color="secondary">
            {address}
          </AppText>
        ) : null}
      </Touchable>
      <BranchHours schedule={branch} isOpen={showsWeek} onToggle={onToggleWeek} />
      <View style={styles.actions}>
        <Button
          compact
          variant={isSelected ? 'primary' : 'secondary'}
          icon={Navigation}
          label={t('directions')}
          spokenLabel={t('directionsTo', {name})}
          onPress={() => onHandOff(directionsTo(branch))}
          style={styles.action}
        />
        <Button
          compact
          variant="neutral"
          icon={Phone}
          label={t('call')}
          spokenLabel={t('callNamed', {name})}
          onPress={() => onHandOff(callTo(branch.phone))}
          style={styles.action}
        />
      </View>
    </Card>
  );
};

export const BranchCardsSkeleton = (): ReactNode => {
  const styles = useStyles();
  return (
    <Shimmer>
      {[0, 1, 2].map(index => (
        <Card key={index} style={[styles.card, styles.bones]}>
          <Bone width="55%" height={18} />
          <Bone width="90%" />
          <Bone width="45%" height={22} radius={radius.pill} />
          <Bone height={size.target} radius={radius.control} />
        </Card>
      ))}
    </Shimmer>
  );
};

const useStyles = createStyles(({colors}) => ({
  card: {
    gap: 0,
    marginTop: space.sm,
    marginHorizontal: space.gutter,
    padding: 14,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selected: {borderColor: colors.accent},
  bones: {gap: space.gutter},
  place: {minHeight: size.target, justifyContent: 'center', gap: 2},
  headline: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm},
  name: {flexGrow: 1, maxWidth: '100%'},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  action: {flexGrow: 1, flexShrink: 1},
}));
