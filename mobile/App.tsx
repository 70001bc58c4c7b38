import './global.css';

import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { PAPER_THEME } from './constants/theme';
import { createQueryClient } from './hooks/queryClient';
import { AppServicesProvider } from './hooks/useServices';
import { createLinking } from './navigation/linking';
import { SessionRouter } from './navigation/SessionRouter';
import type { AppServices } from './services/appServices';

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [linking] = useState(createLinking);
  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={PAPER_THEME}>
            <ErrorBoundary device={services.device}>
              <AppServicesProvider value={services}>
                <QueryClientProvider client={queryClient}>
                  <OverlayProvider>
                    <ToastProvider>
                      <SessionRouter linking={linking} />
                    </ToastProvider>
                  </OverlayProvider>
                </QueryClientProvider>
              </AppServicesProvider>
            </ErrorBoundary>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
