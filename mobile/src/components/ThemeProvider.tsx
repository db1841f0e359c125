import { memo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, ThemeContext } from '../theme';

/** The only subscriber to the system's colour scheme, so that all views switch in one render. */
const ThemeProvider = ({ children }: { children: ReactNode }): ReactElement => (
  <ThemeContext value={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
    {children}
  </ThemeContext>
);

export default memo(ThemeProvider);
