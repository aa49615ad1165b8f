import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {Text} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {TapGuard} from '~components/buttons/TapGuard';
import {DialogProvider} from '~providers/DialogProvider';
import {TranslationProvider} from '~providers/TranslationProvider';

const Stack = createNativeStackNavigator();
const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

const PreviousScreen = () => <Text>Previous screen</Text>;

/** Renders `element` as the second screen of a stack, inside the kit's providers. */
export const renderScreen = element =>
  renderAsync(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <TapGuard>
        <DialogProvider>
          <NavigationContainer
            initialState={{
              index: 1,
              routes: [{name: 'Previous'}, {name: 'Current'}],
            }}>
            <Stack.Navigator screenOptions={{headerShown: false}}>
              <Stack.Screen name="Previous" component={PreviousScreen} />
              <Stack.Screen name="Current">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </DialogProvider>
      </TapGuard>
    </SafeAreaProvider>,
    {wrapper: TranslationProvider},
  );

export const pressByRole = (role, name) =>
  act(async () => {
    fireEvent.press(screen.getByRole(role, {name}));
  });

export const pressButton = name => pressByRole('button', name);

export const fillField = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
