import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, size, space} from '../../shared/theme/metrics';
import {Bone} from '../../shared/ui/Skeleton';
import {CARD} from './cardLayout';

export const ProductCardSkeleton = (): ReactNode => {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Bone height={CARD.pictureHeight} radius={radius.picture} />
      <View style={styles.words}>
        <Bone width="85%" />
        <Bone width="55%" height={12} />
        <View style={styles.footer}>
          <Bone width={64} height={20} />
          <Bone width={size.target} height={size.target} radius={radius.pill} />
        </View>
      </View>
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  card: {
    gap: 10,
    padding: CARD.padding,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  words: {gap: space.sm, paddingLeft: CARD.textInset},
  footer: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
}));
