import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {Bone, Shimmer} from '../../shared/ui/Skeleton';

export const OrderCardsSkeleton = (): ReactNode => (
  <Shimmer style={styles.list}>
    {[0, 1, 2].map(card => (
      <Card key={card}>
        <Bone width="45%" height={16} />
        <Bone width="30%" height={12} />
        <View style={styles.row}>
          <Bone width={48} height={48} radius={14} />
          <Bone width={48} height={48} radius={14} />
          <Bone width={72} height={16} style={styles.total} />
        </View>
      </Card>
    ))}
  </Shimmer>
);

const styles = StyleSheet.create({
  list: {gap: space.sm, paddingTop: space.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  total: {marginLeft: 'auto'},
});
