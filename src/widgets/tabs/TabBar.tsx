import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {type ReactNode, use} from 'react';
import {View} from 'react-native';
import {TABS} from '../../features/navigation/routes';
import {createStyles} from '../../shared/theme/createStyles';
import {TabButton} from './TabButton';

export const TabBar = ({state, navigation, insets}: BottomTabBarProps): ReactNode => {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={TABS[index]!}
          isSelected={index === state.index}
          onPress={() => {
            navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
            if (index !== state.index) navigation.navigate(route.name);
          }}
        />
      ))}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.field,
    backgroundColor: colors.surface,
  },
}));
