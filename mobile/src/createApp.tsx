import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import CrashBoundary from './components/CrashBoundary';
import PromptHost from './components/prompts/PromptHost';
import RestoreGate from './components/RestoreGate';
import TextScaleProvider from './components/TextScaleProvider';
import ThemeProvider from './components/ThemeProvider';
import ToastHost from './components/ToastHost';
import { startI18n } from './i18n';
import AppStack from './navigators/AppStack';
import { ServicesContext, type Services } from './services';
import { createAppStore } from './store';

/** Builds the root component. `Companion` is drawn below the app and shares its store. */
export function createApp(services: Services, Companion?: ComponentType): ComponentType {
  void preventAutoHideAsync();
  startI18n();
  const store = createAppStore(services);

  return function WideBerth(): ReactElement {
    return (
      <Provider store={store}>
        <ServicesContext value={services}>
          <ThemeProvider>
            <GestureHandlerRootView style={styles.fill}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.fill}>
                <TextScaleProvider>
                  <CrashBoundary>
                    <RestoreGate>
                      <PromptHost>
                        <AppStack />
                      </PromptHost>
                    </RestoreGate>
                  </CrashBoundary>
                  <ToastHost />
                </TextScaleProvider>
              </SafeAreaProvider>
              {Companion && <Companion />}
            </GestureHandlerRootView>
          </ThemeProvider>
        </ServicesContext>
      </Provider>
    );
  };
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
