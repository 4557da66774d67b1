import type {Product} from '@patli/domain/api';
import {memo} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {CATEGORY_LOOKS} from '../../features/catalogue/categoryLooks';
import {radius} from '../../shared/theme/metrics';
import {Wash} from '../../shared/ui/Wash';
import {PackShot} from './PackShot';

type ProductPictureProps = {
  product: Pick<Product, 'category' | 'thumbnailUrl'>;
  /** The side of a square picture. Without it, `style` gives the shape. */
  size?: number;
  style?: StyleProp<ViewStyle>;
};

const BADGE = 64;

/** The thumbnail on its category's hue, or the category's badge where there is none to show. */
export const ProductPicture = memo(({product, size, style}: ProductPictureProps) => {
  const square = size ? {width: size, height: size, borderRadius: size * 0.3} : null;
  return (
    <Wash
      aria-hidden
      hue={CATEGORY_LOOKS[product.category].hue}
      style={[styles.ground, square, style]}>
      <PackShot product={product} badgeSize={size ? size * 0.7 : BADGE} style={styles.image} />
    </Wash>
  );
});

const styles = StyleSheet.create({
  ground: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.picture},
  image: {width: '94%', height: '94%'},
});
