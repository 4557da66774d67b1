import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {createContext, type ReactNode, use, useEffect, useReducer} from 'react';
import {StyleSheet, View} from 'react-native';

const ChangeSheetCountContext = createContext<(difference: number) => void>(() => {});

/** Hides the screens from screen readers for as long as the caller is mounted. */
export const useHiddenBackground = (): void => {
  const changeSheetCount = use(ChangeSheetCountContext);
  useEffect(() => {
    changeSheetCount(1);
    return () => changeSheetCount(-1);
  }, [changeSheetCount]);
};

/** Renders sheets above `children`. */
export const SheetProvider = ({children}: {children: ReactNode}): ReactNode => {
  const [sheetCount, changeSheetCount] = useReducer(
    (count: number, difference: number) => count + difference,
    0,
  );
  const isCovered = sheetCount > 0;
  return (
    <BottomSheetModalProvider>
      <View
        // A flattened view would reparent the native screens each time these props change.
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.background}>
        <ChangeSheetCountContext value={changeSheetCount}>{children}</ChangeSheetCountContext>
      </View>
    </BottomSheetModalProvider>
  );
};

const styles = StyleSheet.create({background: {flex: 1}});
