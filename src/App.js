import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { ErrorFallback } from './components/ErrorFallback';
import { ReducedMotionProvider } from './contexts/ReducedMotionContext';
import { ServicesProvider } from './contexts/ServicesContext';
import { ToastProvider } from './contexts/ToastContext';
import { RootNavigator } from './RootNavigator';

export function App({ services }) {
  return (
    <ServicesProvider services={services}>
      <ReducedMotionProvider>
        <ToastProvider>
          <StatusBar barStyle="light-content" />
          <ErrorBoundary FallbackComponent={ErrorFallback}>
            <RootNavigator />
          </ErrorBoundary>
        </ToastProvider>
      </ReducedMotionProvider>
    </ServicesProvider>
  );
}
