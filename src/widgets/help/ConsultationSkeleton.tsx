import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radius, size, space} from '../../shared/theme/metrics';
import {Bone, Shimmer} from '../../shared/ui/Skeleton';

export const ConsultationSkeleton = (): ReactNode => (
  <Shimmer style={styles.page}>
    <Bone height={200} radius={radius.card} />
    <Bone width="70%" height={22} />
    <Bone />
    <Bone width="85%" />
    <Bone height={size.control} radius={radius.control} />
  </Shimmer>
);

const styles = StyleSheet.create({page: {gap: space.md, padding: space.md}});
