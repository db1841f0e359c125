import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';

import { useTheme } from '../theme';

/** Also paints the window behind the app, which shows for a moment when the phone rotates. */
export function useNavigationTheme(): NavigationTheme {
  const { dark, colours, tones } = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colours.page);
  }, [colours.page]);

  return useMemo(
    () => ({
      dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: tones.brand.ink,
        background: colours.page,
        card: colours.card,
        text: colours.ink,
        border: colours.line,
        notification: tones.danger.solid,
      },
    }),
    [dark, colours, tones],
  );
}
