import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useDevice} from '~context/DeviceContext';
import {FrameContext} from '~context/FrameContext';
import {ScreenListContext} from '~context/ScreenListContext';
import {useTheme} from '~context/ThemeContext';
import {useSession} from '~hooks/useSession';
import {useSync} from '~hooks/useSync';
import {OfflineBanner} from '~screens/home/components/OfflineBanner';
import {getAvailableScreens} from './screens';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = {headerShown: false};
const FRAME = {banner: <OfflineBanner />};

function useNavigationTheme() {
  const {colors, isDark} = useTheme();
  return useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return {...base, colors: {...base.colors, background: colors.background}};
  }, [colors, isDark]);
}

export const RootNavigator = () => {
  const {hideSplash} = useDevice();
  const screens = getAvailableScreens(useSession());
  const theme = useNavigationTheme();
  useSync();

  return (
    <ScreenListContext value={screens}>
      <FrameContext value={FRAME}>
        <NavigationContainer theme={theme} onReady={hideSplash}>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            {screens.map(({name, component}) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </FrameContext>
    </ScreenListContext>
  );
};
