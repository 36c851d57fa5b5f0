import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Adapters, AppConfig } from './adapters/types';
import { AppFailure } from './components/AppFailure';
import { NoticeHost } from './components/NoticeHost';
import { resolveLanguage } from './i18n/language';
import { AppContext } from './lib/appContext';
import { createAppServices, startAppServices, type AppServices } from './lib/appServices';
import { RootNavigator } from './navigation/RootNavigator';
import { ThemeProvider, type ColorScheme } from './theme';
import { fontAssets } from './theme/fonts';

void SplashScreen.preventAutoHideAsync();

export function App({ config, adapters }: { config: AppConfig; adapters: Adapters }) {
  const [services] = useState(() => createAppServices(config, adapters));
  const isReady = useStartup(services);
  const scheme = useAppearance(services);
  useLanguage(services);

  return (
    <AppContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <ThemeProvider scheme={scheme} brandColor={null}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <StatusBar style="light" />
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  {isReady && <RootNavigator />}
                  <NoticeHost />
                </ErrorBoundary>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </I18nextProvider>
    </AppContext>
  );
}

/** Keeps the splash screen up until the fonts and the stored session have loaded. */
function useStartup(services: AppServices): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionLoading = useStore(
    services.sessionManager.store,
    ({ status }) => status === 'loading',
  );
  const isReady = (areFontsLoaded || fontError !== null) && !isSessionLoading;

  useEffect(() => startAppServices(services), [services]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady;
}

function useAppearance({ preferences, adapters }: AppServices): ColorScheme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useStore(preferences, (state) => state.appearance);
  useLayoutEffect(() => adapters.display.setAppearance(appearance), [adapters, appearance]);
  return appearance === 'system' ? systemScheme : appearance;
}

function useLanguage({ preferences, i18n }: AppServices): void {
  const systemLanguage = resolveLanguage(useLocales().map((locale) => locale.languageCode));
  const preference = useStore(preferences, (state) => state.language);
  const language = preference === 'system' ? systemLanguage : preference;
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);
}

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return <AppFailure message={t('common.crashMessage')} onRetry={resetErrorBoundary} />;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
