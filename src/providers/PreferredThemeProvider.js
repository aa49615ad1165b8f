import {useSelector} from 'react-redux';
import {selectAppearance} from '~redux/slices/preferencesSlice';
import {ThemeProvider} from './ThemeProvider';

export const PreferredThemeProvider = ({children}) => (
  <ThemeProvider appearance={useSelector(selectAppearance)}>
    {children}
  </ThemeProvider>
);
