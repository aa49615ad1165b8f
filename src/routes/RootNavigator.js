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
import {useSync} from '~hooks/data/useSync';
import {Bell} from '~screens/notifications/components/Bell';
import {NotificationListener} from '~screens/notifications/components/NotificationListener';
import {TimerBar} from '~screens/timesheet/components/TimerBar';
import {
  OfflineBanner,
  QueueBanner,
} from '~screens/unsent/components/QueueBanner';
import {getAvailableScreens} from './screens';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = {headerShown: false};
const VISITOR_FRAME = {banner: <OfflineBanner />};
const MEMBER_FRAME = {
  headerAccessory: <Bell />,
  banner: <QueueBanner />,
  footer: <TimerBar />,
};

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
  const screens = getAvailableScreens(session);
  const theme = useNavigationTheme();
  useSync();

  return (
    <ScreenListContext value={screens}>
      <FrameContext value={session.member ? MEMBER_FRAME : VISITOR_FRAME}>
        <NavigationContainer theme={theme} onReady={hideSplash}>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            {screens.map(({name, component, options}) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                options={options}
              />
            ))}
          </Stack.Navigator>
          {session.member && <NotificationListener />}
        </NavigationContainer>
      </FrameContext>
    </ScreenListContext>
  );
};
