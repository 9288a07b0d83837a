import type { i18n } from 'i18next';
import type { JSX } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import FailureView from './components/common/FailureView';
import {
  UiServicesContext,
  type UiServices,
} from './components/common/UiServicesContext';
import NavigationRoot from './navigation/NavigationRoot';
import type { LoadStore } from './store/createStoreLoader';
import StoreProvider from './StoreProvider';
import { colors } from './theme/colors';

interface AppProps {
  i18n: i18n;
  loadStore: LoadStore;
  uiServices: UiServices;
}

export default function App({
  i18n,
  loadStore,
  uiServices,
}: AppProps): JSX.Element {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <I18nextProvider i18n={i18n}>
        <UiServicesContext value={uiServices}>
          <SafeAreaProvider>
            <StoreProvider loadStore={loadStore}>
              <ErrorBoundary
                fallbackRender={({ resetErrorBoundary }) => (
                  <FailureView failure="crashed" onRetry={resetErrorBoundary} />
                )}
              >
                <NavigationRoot />
              </ErrorBoundary>
            </StoreProvider>
          </SafeAreaProvider>
        </UiServicesContext>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
