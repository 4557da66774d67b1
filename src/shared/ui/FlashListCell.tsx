import {type ReactNode, useLayoutEffect, useRef} from 'react';
import {type LayoutChangeEvent, View, type ViewProps} from 'react-native';

type FlashListCellProps = ViewProps & {index: number};

/**
 * A `CellRendererComponent` that ignores layout events for a stale `index`. FlashList throws on one
 * that arrives after its data has shrunk: https://github.com/Shopify/flash-list/issues/2291
 */
export const FlashListCell = ({index, onLayout, ...viewProps}: FlashListCellProps): ReactNode => {
  const mountedIndex = useRef<number | null>(null);
  useLayoutEffect(() => {
    mountedIndex.current = index;
    return () => {
      mountedIndex.current = null;
    };
  }, [index]);

  const handleLayout = (event: LayoutChangeEvent): void => {
    if (mountedIndex.current === index) onLayout?.(event);
  };

  return <View {...viewProps} onLayout={handleLayout} />;
};
