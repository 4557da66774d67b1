import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {DELIVERY_STEPS} from '../../features/orders/timeline';
import {radius, space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {Bone, Shimmer} from '../../shared/ui/Skeleton';

export const OrderSkeleton = (): ReactNode => (
  <Shimmer style={styles.cards}>
    <Card style={styles.timeline}>
      {DELIVERY_STEPS.map(status => (
        <View key={status} style={styles.row}>
          <Bone width={24} height={24} radius={radius.pill} />
          <Bone width="40%" />
        </View>
      ))}
    </Card>
    <Card>
      {[0, 1].map(index => (
        <View key={index} style={styles.row}>
          <Bone width={48} height={48} radius={14} />
          <View style={styles.description}>
            <Bone width="75%" />
            <Bone width="45%" height={12} />
          </View>
          <Bone width={56} />
        </View>
      ))}
    </Card>
  </Shimmer>
);

const styles = StyleSheet.create({
  cards: {gap: space.sm},
  timeline: {gap: space.lg, paddingHorizontal: space.lg},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.gutter},
  description: {flex: 1, gap: space.sm},
});
