import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import '../../global.css';
import { ThemeVariables } from './ThemeVariables';
import { colorsByScheme, type Scheme } from './tokens';
import { SchemeContext } from './useTheme';

export type SchemePreference = Scheme | 'system';

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: SchemePreference }>): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const isDark = scheme === 'dark';
  const background = colorsByScheme[scheme].page;

  // Applies the preference to native UI: keyboard, date picker, share sheet.
  useEffect(() => colorScheme.set(preference), [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [isDark, background],
  );

  return (
    <SchemeContext value={scheme}>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <ThemeVariables>{children}</ThemeVariables>
      </NavigationThemeProvider>
    </SchemeContext>
  );
}
