import Ionicons from '@expo/vector-icons/Ionicons';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRepositories, useServices } from './contexts/ServicesContext';
import { isPermissionSatisfied } from './domain/permissions';
import { useForegroundChange } from './hooks/useForegroundChange';
import { usePermissions } from './hooks/usePermissions';
import { useSaveRetry } from './hooks/useSaveRetry';

/**
 * Loads and refreshes the shared state at launch, on a return to the foreground and when a
 * permission is granted. Returns whether the first screen can render.
 */
export function useAppLifecycle() {
  const { soundCues } = useServices();
  const repositories = useRepositories();
  const { capabilityRepository, permissionRepository, recordingRepository } = repositories;
  const { settingsRepository, shareRepository } = repositories;
  const { statuses, isSetupRequired } = usePermissions();
  const { capabilitiesByFacing } = useStore(capabilityRepository.store);
  const retrySaves = useSaveRetry();
  const [isLoaded, setIsLoaded] = useState(false);
  const canUseCamera = isPermissionSatisfied(statuses?.camera);
  const canUseStorage = isPermissionSatisfied(statuses?.storage);

  useEffect(() => {
    // The app works without the icon font, the sounds and the clean-up, so failures are ignored.
    Promise.allSettled([
      settingsRepository.loadSettings(),
      permissionRepository.refreshStatuses(),
      Ionicons.loadFont(),
    ]).then(() => setIsLoaded(true));
    Promise.allSettled([soundCues.loadCues(), shareRepository.deleteSharedCopies()]);
  }, [permissionRepository, settingsRepository, shareRepository, soundCues]);

  useEffect(() => {
    if (canUseCamera) {
      capabilityRepository.loadCapabilities();
    }
  }, [canUseCamera, capabilityRepository]);

  useEffect(() => {
    if (canUseStorage) {
      recordingRepository.refreshRecordings();
      retrySaves('recovered');
    }
  }, [canUseStorage, recordingRepository, retrySaves]);

  useForegroundChange((isForeground) => {
    if (isForeground) {
      permissionRepository.refreshStatuses();
      recordingRepository.refreshRecordings();
      retrySaves();
    }
  });

  return isLoaded && (isSetupRequired || capabilitiesByFacing !== null);
}
