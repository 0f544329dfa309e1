import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onChange(isForeground)`. A screen lock and a system dialog also count as background. */
export function useForegroundChange(onChange) {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      handleChange(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
