import {useWindowDimensions} from 'react-native';
import {space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';

export const CARD = {gap: 10, padding: space.sm, textInset: 6, pictureHeight: 124} as const;

/** Below this window width, at a text scale of 1, a grid card's price and button must stack. */
const MIN_INLINE_WINDOW_WIDTH = 350;
/** Leaves part of a third card visible on a common phone, which signals that the shelf scrolls. */
const SHELF_CARD_WIDTH = 164;
const LARGE_TEXT_SHELF_RATIO = 0.8;

type CardLayout = {columns: number; shelfWidth: number; isStacked: boolean};

export const useCardLayout = (): CardLayout => {
  const {width} = useWindowDimensions();
  const {isLargeText, textScale} = useTheme();
  return {
    columns: isLargeText ? 1 : 2,
    shelfWidth: isLargeText
      ? width * LARGE_TEXT_SHELF_RATIO
      : SHELF_CARD_WIDTH * Math.max(textScale, 1),
    isStacked: width / textScale < MIN_INLINE_WINDOW_WIDTH,
  };
};
