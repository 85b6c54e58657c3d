import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet, useColorScheme } from 'react-native';

import { ConfirmProvider } from '../../contexts/ConfirmContext';
import { ReducedMotionProvider } from '../../contexts/ReducedMotionContext';
import { SheetProvider } from '../../contexts/SheetContext';
import { DARK_THEME, LIGHT_THEME, ThemeContext, type Theme } from '../../contexts/ThemeContext';
import { RootNavigator } from '../../navigation/RootNavigator';
import { useAppSelector } from '../../store/hooks';
import { selectThemePreference } from '../../store/slices/preferencesSlice';
import { selectIsOnboarded } from '../../store/slices/sessionSlice';
import { ToastHost } from '../common/ToastHost';
import { SosBar } from '../sos/SosBar';
import { OfflineBanner } from '../trips/OfflineBanner';
import { TopBarLayout } from './TopBarLayout';

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

/** The theme, the bars that show on every screen, and the layers above the navigator. */
export function AppShell(): ReactElement {
  const systemScheme = useColorScheme();
  const preference = useAppSelector(selectThemePreference);
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.shell, { backgroundColor: theme.colors.background }]}
        >
          <TopBarLayout bar={<SosBar />}>
            <TopBarLayout bar={isOnboarded && <OfflineBanner />}>
              <ReducedMotionProvider>
                <ConfirmProvider>
                  <SheetProvider>
                    <RootNavigator />
                  </SheetProvider>
                </ConfirmProvider>
              </ReducedMotionProvider>
              <ToastHost />
            </TopBarLayout>
          </TopBarLayout>
        </KeyboardAvoidingView>
      </NavigationContainer>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1 },
});
