import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useDevice} from '~context/DeviceContext';
import {useTheme} from '~context/ThemeContext';
import {useSession} from '~hooks/useSession';
import {useSync} from '~hooks/useSync';
import {getAvailableScreens} from './screens';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = {headerShown: false};

function useNavigationTheme() {
  const {colors, isDark} = useTheme();
  return useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return {...base, colors: {...base.colors, background: colors.background}};
  }, [colors, isDark]);
}

export const RootNavigator = () => {
  const {hideSplash} = useDevice();
  const session = useSession();
  const theme = useNavigationTheme();
  useSync();

  return (
    <NavigationContainer theme={theme} onReady={hideSplash}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {getAvailableScreens(session).map(({name, component}) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
