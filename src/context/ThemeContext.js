import {createContext, useContext} from 'react';
import {lightTheme} from '~theme';

export const ThemeContext = createContext(lightTheme);

/** Returns `{isDark, colors, tones, chartColors, shadows, colorStyles}`. */
export const useTheme = () => useContext(ThemeContext);
