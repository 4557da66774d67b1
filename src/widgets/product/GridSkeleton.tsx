import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Shimmer} from '../../shared/ui/Skeleton';
import {useCardLayout} from './cardLayout';
import {GridRow} from './GridRow';
import {ProductCardSkeleton} from './ProductCardSkeleton';

const ROW_COUNT = 3;

export const GridSkeleton = ({style}: {style?: StyleProp<ViewStyle>}): ReactNode => {
  const {columns} = useCardLayout();
  return (
    <Shimmer style={style}>
      {Array.from({length: ROW_COUNT}, (_, index) => (
        <GridRow key={index} columnCount={columns} renderCell={() => <ProductCardSkeleton />} />
      ))}
    </Shimmer>
  );
};
