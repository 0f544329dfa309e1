import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';

preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => (
  <SafeAreaProvider>
    <App services={services} />
  </SafeAreaProvider>
));
