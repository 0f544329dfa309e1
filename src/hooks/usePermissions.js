import { useStore } from 'zustand';
import { useRepositories } from '../contexts/ServicesContext';
import { useSetToast } from '../contexts/ToastContext';

export function usePermissions() {
  const { permissionRepository } = useRepositories();
  const { statuses, isSetupRequired } = useStore(permissionRepository.store);
  const setToast = useSetToast();

  const requestPermission = (name) =>
    permissionRepository.requestPermission(name).catch(() =>
      setToast({
        tone: 'warning',
        title: 'Couldn’t ask for permission',
        message: 'You can allow it in your phone’s settings, under Apps.',
      }),
    );

  return { statuses, isSetupRequired, requestPermission };
}
