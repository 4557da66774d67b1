import type {Product} from '@patli/domain/api';
import {onlineManager} from '@tanstack/react-query';
import {type ReactNode, useEffect, useState} from 'react';
import {Image, type ImageStyle, type StyleProp, StyleSheet} from 'react-native';
import {resolveUrl} from '../../features/api/http/client';
import {CATEGORY_LOOKS} from '../../features/catalogue/categoryLooks';
import {IconBadge} from '../../shared/ui/IconBadge';

type PackShotProps = {
  product: Pick<Product, 'category' | 'thumbnailUrl'>;
  badgeSize: number;
  style?: StyleProp<ImageStyle>;
};

/** The bare thumbnail, or the category's badge where there is none to show. */
export const PackShot = ({product, badgeSize, style}: PackShotProps): ReactNode => {
  const {category, thumbnailUrl} = product;
  const {icon, hue, shape} = CATEGORY_LOOKS[category];
  const [brokenUrl, setBrokenUrl] = useState<string | null>(null);

  useEffect(() => {
    if (brokenUrl) return onlineManager.subscribe(isOnline => isOnline && setBrokenUrl(null));
  }, [brokenUrl]);

  return thumbnailUrl && thumbnailUrl !== brokenUrl ? (
    <Image
      // Lists reuse cards, and iOS keeps the previous source's picture until the new one loads.
      key={thumbnailUrl}
      source={{uri: resolveUrl(thumbnailUrl)}}
      resizeMode="contain"
      onError={() => setBrokenUrl(thumbnailUrl)}
      style={[styles.whole, style]}
    />
  ) : (
    <IconBadge glyph={icon} hue={hue} shape={shape} size={badgeSize} />
  );
};

const styles = StyleSheet.create({whole: {width: '100%', height: '100%'}});
