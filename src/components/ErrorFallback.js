import { useEffect } from 'react';
import { View } from 'react-native';
import { colors, layout } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { useInsetPadding } from '../hooks/useInsetPadding';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorFallback({ resetErrorBoundary }) {
  const { hideSplashScreen } = useServices();
  const insetPadding = useInsetPadding();

  // The error may have come before the first screen was ready.
  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);

  return (
    <View style={[layout.fill, insetPadding, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="warning-outline"
        iconColor={colors.warning}
        title="Something went wrong"
        message="Your videos are safe. Restart SoloTake to carry on."
      >
        <Button label="Restart" icon="refresh" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </View>
  );
}
