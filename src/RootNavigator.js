import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { colors } from './constants/theme';
import { useServices } from './contexts/ServicesContext';
import { usePermissions } from './hooks/usePermissions';
import { GalleryScreen } from './screens/Gallery/GalleryScreen';
import { PermissionSetupScreen } from './screens/PermissionSetup/PermissionSetupScreen';
import { PlayerScreen } from './screens/Player/PlayerScreen';
import { RecorderScreen } from './screens/Recorder/RecorderScreen';
import { SettingsScreen } from './screens/Settings/SettingsScreen';
import { useAppLifecycle } from './useAppLifecycle';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

/** 'all' follows the orientation sensor even when auto-rotate is off. */
const SENSOR_ORIENTATION = { orientation: 'all' };

export function RootNavigator() {
  const { hideSplashScreen } = useServices();
  const { isSetupRequired } = usePermissions();
  const isReady = useAppLifecycle();

  if (!isReady) {
    return null;
  }
  return (
    <NavigationContainer theme={NAVIGATION_THEME} onReady={hideSplashScreen}>
      <Stack.Navigator screenOptions={{ headerShown: false, orientation: 'default' }}>
        {isSetupRequired ? (
          <Stack.Screen name="RequiredPermissionSetup" component={PermissionSetupScreen} />
        ) : (
          <>
            <Stack.Screen name="Recorder" component={RecorderScreen} options={SENSOR_ORIENTATION} />
            <Stack.Screen name="Gallery" component={GalleryScreen} />
            <Stack.Screen name="Player" component={PlayerScreen} options={SENSOR_ORIENTATION} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="PermissionSetup" component={PermissionSetupScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
