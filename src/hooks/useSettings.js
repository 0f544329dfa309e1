import { useStore } from 'zustand';
import { useRepositories } from '../contexts/ServicesContext';
import { useSetToast } from '../contexts/ToastContext';
import { getOppositeFacing, resolveCameraSetup } from '../domain/cameraSetup';
import { formatFacing } from '../domain/formats';

/** Returns the settings as the current camera can honour them, and the functions that change them. */
export function useSettings() {
  const { settingsRepository, capabilityRepository } = useRepositories();
  const preferences = useStore(settingsRepository.store, (state) => state.settings);
  const { capabilitiesByFacing } = useStore(capabilityRepository.store);
  const setToast = useSetToast();
  const settings = { ...preferences, ...resolveCameraSetup(preferences, capabilitiesByFacing) };

  async function updateSettings(changes) {
    if (!(await settingsRepository.updateSettings(changes))) {
      setToast({
        tone: 'warning',
        title: 'Setting not saved',
        message: 'It applies until you close SoloTake.',
      });
    }
  }

  function switchCamera() {
    const cameraFacing = getOppositeFacing(settings.cameraFacing);
    const { quality } = resolveCameraSetup({ ...preferences, cameraFacing }, capabilitiesByFacing);
    if (quality !== preferences.quality) {
      setToast({
        tone: 'info',
        title: `Quality changed to ${quality}`,
        message: `${formatFacing(cameraFacing)} camera doesn’t support ${preferences.quality}.`,
      });
    }
    updateSettings({ cameraFacing });
  }

  return { settings, updateSettings, switchCamera };
}
