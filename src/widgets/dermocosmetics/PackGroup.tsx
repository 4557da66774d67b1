import type {Product} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {PackShot} from '../product/PackShot';

// Shares of the group's height. The last stands in front.
const PLACES = [
  {side: 0.8, left: -0.12, bottom: 0.05},
  {side: 0.8, left: 0.62, bottom: 0.05},
  {side: 1, left: 0.15, bottom: 0},
];
const WIDTH = 1.3;

/** Up to three packs standing together, as in a shop window. */
export const PackGroup = ({
  products = [],
  height,
}: {
  products?: readonly Product[];
  height: number;
}): ReactNode => {
  const pictured = products.filter(product => product.thumbnailUrl);
  const shown = pictured.length > 0 ? pictured : products.slice(0, 1);
  return (
    <View aria-hidden style={{width: WIDTH * height, height}}>
      {PLACES.map(({side, left, bottom}, index) => {
        const product = shown[PLACES.length - 1 - index];
        const place = {
          width: side * height,
          height: side * height,
          left: left * height,
          bottom: bottom * height,
        };
        return (
          product && (
            <View key={product.id} style={[styles.pack, place]}>
              <PackShot product={product} badgeSize={(side * height) / 3} />
            </View>
          )
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  pack: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});
