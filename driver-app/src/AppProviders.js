import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import ToastHost from './components/ToastHost';
import { ServicesContext } from './hooks/useServices';
import { useSyncLifecycle } from './hooks/useSyncLifecycle';

export default function AppProviders({ services, children }) {
  useSyncLifecycle(services);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="dark" />
          <ToastHost>{children}</ToastHost>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
