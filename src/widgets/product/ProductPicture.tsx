import type {Product} from '@patli/domain/api';
import {memo, useState} from 'react';
import {Image, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {resolveUrl} from '../../features/api/http/client';
import {CATEGORY_LOOKS} from '../../features/catalogue/categoryLooks';
import {radius} from '../../shared/theme/metrics';
import {IconBadge} from '../../shared/ui/IconBadge';
import {Wash} from '../../shared/ui/Wash';

type ProductPictureProps = {
  product: Pick<Product, 'category' | 'thumbnailUrl'>;
  /** The side of a square picture. Without it, `style` gives the shape. */
  size?: number;
  style?: StyleProp<ViewStyle>;
};

const BADGE = 64;

/** The thumbnail on its category's hue, or the category's badge where there is none to show. */
export const ProductPicture = memo(({product, size, style}: ProductPictureProps) => {
  const {category, thumbnailUrl} = product;
  const {icon, hue, shape} = CATEGORY_LOOKS[category];
  const [brokenUrl, setBrokenUrl] = useState<string | null>(null);
  const square = size && {width: size, height: size, borderRadius: size * 0.3};
  return (
    <Wash aria-hidden hue={hue} style={[styles.ground, square || null, style]}>
      {thumbnailUrl && thumbnailUrl !== brokenUrl ? (
        <Image
          source={{uri: resolveUrl(thumbnailUrl)}}
          resizeMode="contain"
          onError={() => setBrokenUrl(thumbnailUrl)}
          style={styles.image}
        />
      ) : (
        <IconBadge glyph={icon} hue={hue} shape={shape} size={size ? size * 0.7 : BADGE} />
      )}
    </Wash>
  );
});

const styles = StyleSheet.create({
  ground: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.picture},
  image: {width: '94%', height: '94%'},
});
