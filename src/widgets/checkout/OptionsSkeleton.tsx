import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radius, space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {Bone, Shimmer} from '../../shared/ui/Skeleton';

export const OptionsSkeleton = (): ReactNode => (
  <Shimmer style={styles.page}>
    <Card>
      {[0, 1, 2].map(row => (
        <Bone key={row} height={64} radius={radius.control} />
      ))}
    </Card>
  </Shimmer>
);

const styles = StyleSheet.create({page: {paddingTop: space.sm}});
