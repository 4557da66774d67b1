import type {OrderLine} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {createStyles} from '../../shared/theme/createStyles';
import {AppText} from '../../shared/ui/AppText';
import {ProductPicture} from '../product/ProductPicture';

const TILE_SIZE = 48;
const MAX_TILE_COUNT = 3;

type LineThumbnailsProps = {
  lines: readonly Pick<OrderLine, 'productId' | 'category' | 'thumbnailUrl'>[];
  style?: StyleProp<ViewStyle>;
};

/** At most `MAX_TILE_COUNT` tiles. With more `lines`, the last tile counts the remainder. */
export const LineThumbnails = ({lines, style}: LineThumbnailsProps): ReactNode => {
  const styles = useStyles();
  const visibleLines = lines.length > MAX_TILE_COUNT ? lines.slice(0, MAX_TILE_COUNT - 1) : lines;
  const hiddenCount = lines.length - visibleLines.length;
  return (
    <View style={[styles.row, style]}>
      {visibleLines.map(line => (
        <ProductPicture key={line.productId} product={line} size={TILE_SIZE} />
      ))}
      {hiddenCount > 0 && (
        <View aria-hidden style={styles.overflow}>
          <AppText weight="semibold" color="secondary" maxFontSizeMultiplier={1.3}>
            +{hiddenCount}
          </AppText>
        </View>
      )}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: 6},
  overflow: {
    width: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: colors.field,
  },
}));
