import type {Product} from '@patli/domain/api';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {resolveUrl} from '../../features/api/http/client';
import {useIsOnline} from '../../features/api/http/connection';
import {PackShot} from '../product/PackShot';

type GalleryPictureProps = {product: Product; index: number; side: number};

/** The card's thumbnail, which the phone already has, stands in until the full picture arrives. */
export const GalleryPicture = ({product, index, side}: GalleryPictureProps): ReactNode => {
  const {t} = useTranslation('product');
  const isOnline = useIsOnline();
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const url = product.imageUrls[index];
  const isLoaded = url === loadedUrl;
  const [hasFailed, setFailed] = useState(false);
  return (
    <View
      accessible
      role="img"
      aria-label={t('picture', {place: index + 1, name: product.name})}
      style={[styles.frame, {width: side, height: side}]}>
      {!isLoaded && <PackShot product={product} badgeSize={side / 2} />}
      {url && (
        <Image
          // One that failed is asked for again when the connection returns.
          key={String(hasFailed && isOnline)}
          source={{uri: resolveUrl(url)}}
          resizeMode="contain"
          fadeDuration={0}
          onLoad={() => setLoadedUrl(url)}
          onError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({frame: {alignItems: 'center', justifyContent: 'center'}});
