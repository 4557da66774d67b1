import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {Bone, Shimmer} from '../../shared/ui/Skeleton';
import {LINE_PICTURE} from './CartLineRow';

export const CartLinesSkeleton = (): ReactNode => (
  <Card style={styles.card}>
    <Shimmer style={styles.lines}>
      {[0, 1].map(index => (
        <View key={index} style={styles.line}>
          <Bone width={LINE_PICTURE} height={LINE_PICTURE} radius={radius.picture} />
          <View style={styles.words}>
            <Bone width="70%" />
            <Bone width="45%" height={12} />
            <Bone width={64} height={18} />
          </View>
        </View>
      ))}
    </Shimmer>
  </Card>
);

const styles = StyleSheet.create({
  card: {marginTop: space.sm},
  lines: {gap: space.xl},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.gutter},
  words: {flex: 1, gap: space.sm},
});
