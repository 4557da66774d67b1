import type {Product} from '@patli/domain/api';
import Heart from 'lucide-react-native/icons/heart';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {setFavourite} from '../../features/favourites/hearts';
import {selectIsFavourite} from '../../features/redux/favouritesSlice';
import {useAppSelector} from '../../features/redux/store';
import type {ColorName} from '../../shared/theme/palette';
import {IconButton} from '../../shared/ui/IconButton';

type HeartButtonProps = {product: Product; ground?: ColorName; style?: StyleProp<ViewStyle>};

export const HeartButton = ({product, ground, style}: HeartButtonProps): ReactNode => {
  const {t} = useTranslation('catalogue');
  const isFavourite = useAppSelector(state => selectIsFavourite(state, product.id));
  const restingColor = ground ? 'text' : 'secondary';
  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      glyph={Heart}
      label={t('favourite', {name: product.name})}
      color={isFavourite ? 'offer' : restingColor}
      fill={isFavourite ? 'offer' : undefined}
      ground={ground}
      iconSize={ground ? undefined : 20}
      onPress={() => setFavourite(product, !isFavourite)}
      style={style}
    />
  );
};
