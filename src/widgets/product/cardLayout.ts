import {useWindowDimensions} from 'react-native';
import {space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';

export const CARD = {gap: 10, padding: space.sm, textInset: 6, pictureHeight: 124} as const;

/** Below this, at normal text size, a price and a round button do not fit side by side. */
const NARROWEST_SCREEN = 350;
const SHELF_CARD = 172;
const LARGE_SHELF_SHARE = 0.74;

type CardLayout = {columns: number; shelfWidth: number; isStacked: boolean};

export const useCardLayout = (): CardLayout => {
  const {width} = useWindowDimensions();
  const {isLargeText, textScale} = useTheme();
  return {
    columns: isLargeText ? 1 : 2,
    shelfWidth: isLargeText ? width * LARGE_SHELF_SHARE : SHELF_CARD,
    isStacked: width / textScale < NARROWEST_SCREEN,
  };
};
