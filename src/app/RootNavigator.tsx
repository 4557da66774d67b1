import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {type ReactNode, useMemo} from 'react';
import {navigationRef} from '../features/navigation/navigationRef';
import {TABS} from '../features/navigation/routes';
import {dropAbandonedSignIn} from '../features/session/signInFlow';
import {useTheme} from '../shared/theme/ThemeProvider';
import {SheetProvider} from '../shared/ui/SheetProvider';
import {OfflineFrame} from '../widgets/status/OfflineFrame';
import {ToastHost} from '../widgets/toasts/ToastHost';
import {BackgroundWork} from './BackgroundWork';
import {OrderWork} from './OrderWork';
import {NO_HEADER, SCREEN_NAMES, Stack, stackScreen} from './routes';
import {TabNavigator} from './TabNavigator';

const OVER_TABS = SCREEN_NAMES.filter(name => !TABS.some(tab => tab === name));

export const RootNavigator = (): ReactNode => {
  const {colors, isDark} = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.canvas, card: colors.surface},
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onStateChange={dropAbandonedSignIn}>
      <SheetProvider>
        <OfflineFrame>
          <Stack.Navigator screenOptions={NO_HEADER}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {OVER_TABS.map(stackScreen)}
          </Stack.Navigator>
        </OfflineFrame>
      </SheetProvider>
      <ToastHost />
      <BackgroundWork />
      <OrderWork />
    </NavigationContainer>
  );
};
