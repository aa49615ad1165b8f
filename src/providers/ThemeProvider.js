import {StatusBar, useColorScheme} from 'react-native';
import {ThemeContext} from '~context/ThemeContext';
import {darkTheme, lightTheme} from '~theme';

export const ThemeProvider = ({appearance = 'system', children}) => {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {/* The header under the status bar is navy in both themes. */}
      <StatusBar barStyle="light-content" />
      {children}
    </ThemeContext>
  );
};
