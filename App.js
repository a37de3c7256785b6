import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import ErrorBoundary from './src/components/app/ErrorBoundary';
import SaveStatusLayout from './src/components/app/SaveStatusLayout';
import OverlayHost from './src/components/overlays/OverlayHost';
import Toast from './src/components/overlays/Toast';
import {useAppLifecycle} from './src/hooks/useAppLifecycle';
import {ServicesContext} from './src/hooks/useServices';
import RootNavigator from './src/navigation/RootNavigator';
import {colors, paperTheme} from './src/styles/theme';

function AppContent({logger}) {
  useAppLifecycle();
  return (
    <ErrorBoundary logger={logger}>
      <OverlayHost>
        <SaveStatusLayout>
          <RootNavigator />
        </SaveStatusLayout>
        <Toast />
      </OverlayHost>
    </ErrorBoundary>
  );
}

export default function App({services, store}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <PaperProvider theme={paperTheme}>
              <StatusBar barStyle="light-content" />
              <AppContent logger={services.logger} />
            </PaperProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
