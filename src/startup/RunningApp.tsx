import { QueryClientProvider } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider as StoreProvider } from 'react-redux';

import { ToastProvider } from '../components';
import { AppNavigation } from '../routes/AppNavigation';
import { ServicesContext, useServices, type AppServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { AppearanceProvider } from './AppearanceProvider';
import { FailureScreen } from './FailureScreen';
import { useForegroundTasks } from './useForegroundTasks';

function AppContent() {
  const services = useServices();
  const theme = useAppSelector((state) => state.settings.theme);
  const language = useAppSelector((state) => state.settings.language);
  useForegroundTasks(services);

  return (
    <AppearanceProvider environment={services.device.environment} theme={theme} language={language}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <FailureScreen cause="crash" onRetry={resetErrorBoundary} />
        )}
      >
        <ToastProvider>
          <AppNavigation />
        </ToastProvider>
      </ErrorBoundary>
    </AppearanceProvider>
  );
}

export function RunningApp({ services }: { services: AppServices }) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <QueryClientProvider client={services.queryClient}>
          <AppContent />
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
