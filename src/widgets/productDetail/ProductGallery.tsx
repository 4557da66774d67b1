import type {Product} from '@patli/domain/api';
import {type ComponentRef, type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CATEGORY_LOOKS} from '../../features/catalogue/categoryLooks';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, size, space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {Touchable} from '../../shared/ui/Touchable';
import {Wash} from '../../shared/ui/Wash';
import {GalleryPicture} from './GalleryPicture';

/** The side of a picture, which leaves the name and the price on the first screenful. */
export const usePictureSide = (isCompact = false): number => {
  const {isLargeText} = useTheme();
  return Math.round(useWindowDimensions().height * (isCompact || isLargeText ? 0.2 : 0.32));
};

type ProductGalleryProps = {product: Product; isCompact: boolean};

/** The card that follows it overlaps its lower edge. */
export const ProductGallery = ({product, isCompact}: ProductGalleryProps): ReactNode => {
  const {t} = useTranslation('product');
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const side = usePictureSide(isCompact);
  const isStill = useReducedMotion();
  const pager = useRef<ComponentRef<typeof ScrollView>>(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [shown, setShown] = useState(0);
  const total = Math.max(product.imageUrls.length, 1);
  const places = Array.from({length: total}, (_, index) => index);

  return (
    <Wash
      hue={CATEGORY_LOOKS[product.category].hue}
      onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setWidth(layout.width)}
      style={[styles.ground, {paddingTop: top}]}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event => setShown(Math.round(event.nativeEvent.contentOffset.x / width))}>
        {places.map(index => (
          <View key={index} style={[styles.page, {width}]}>
            <GalleryPicture product={product} index={index} side={side} />
          </View>
        ))}
      </ScrollView>
      {total > 1 && (
        <Touchable
          aria-label={t('nextPicture', {place: shown + 1, total})}
          onPress={() =>
            pager.current?.scrollTo({x: ((shown + 1) % total) * width, animated: !isStill})
          }
          style={styles.dots}>
          {places.map(index => (
            <View key={index} style={[styles.dot, index === shown && styles.currentDot]} />
          ))}
        </Touchable>
      )}
    </Wash>
  );
};

const useStyles = createStyles(({colors}) => ({
  ground: {paddingBottom: radius.card + space.sm, marginBottom: -radius.card},
  page: {alignItems: 'center'},
  dots: {
    position: 'absolute',
    bottom: radius.card,
    height: size.target,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 5,
    paddingBottom: 10,
    paddingHorizontal: space.xl,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.quiet,
  },
  currentDot: {width: 18, backgroundColor: colors.link},
}));
