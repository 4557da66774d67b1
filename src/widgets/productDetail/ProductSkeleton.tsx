import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, size, space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {Bone, Shimmer} from '../../shared/ui/Skeleton';
import {usePictureSide} from './ProductGallery';

export const ProductSkeleton = (): ReactNode => (
  <Shimmer>
    <Bone height={useSafeAreaInsets().top + usePictureSide() + space.sm + radius.card} radius={0} />
    <Card style={styles.summary}>
      <Bone width="35%" />
      <Bone width="75%" height={24} />
      <Bone width="55%" />
      <Bone width={120} height={30} />
      <Bone height={size.target} radius={radius.control} />
    </Card>
  </Shimmer>
);

const styles = StyleSheet.create({summary: {marginTop: -radius.card}});
