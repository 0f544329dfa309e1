import { registerRootComponent } from 'expo';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { useIsLandscape } from '../src/hooks/useIsLandscape';
import { createPreviewServices } from './createPreviewServices';
import { PhoneFrame } from './PhoneFrame';
import { parseScenario } from './scenario';

const PORTRAIT_INSETS = { top: 28, right: 0, bottom: 16, left: 0 };
const LANDSCAPE_INSETS = { top: 0, right: 16, bottom: 8, left: 28 };
const PHONE_MAX_SHORT_SIDE = 500;

function registerApp() {
  // The slider's browser implementation misses its first layout, and measures again after a resize.
  addEventListener('pointerdown', () => dispatchEvent(new Event('resize')), { capture: true });

  const services = createPreviewServices(parseScenario(location.search));
  registerRootComponent(function PreviewApp() {
    return (
      <SafeAreaInsetsContext value={useIsLandscape() ? LANDSCAPE_INSETS : PORTRAIT_INSETS}>
        <App services={services} />
      </SafeAreaInsetsContext>
    );
  });
}

if (window.self !== window.top || Math.min(innerWidth, innerHeight) <= PHONE_MAX_SHORT_SIDE) {
  registerApp();
} else {
  registerRootComponent(PhoneFrame);
}
