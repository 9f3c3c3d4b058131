import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { toastConfig } from './components/toastConfig';
import { ServicesContext } from './hooks/useServices';
import { useSyncLifecycle } from './hooks/useSyncLifecycle';
import { spacing } from './theme/layout';

function ToastHost() {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + spacing.md} />;
}

export default function AppProviders({ services, children }) {
  useSyncLifecycle(services);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="dark" />
          {children}
          <ToastHost />
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
