import { createStore } from 'zustand/vanilla';
import { hasRequiredPermissions } from '../domain/permissions';

/** `isSetupRequired` turns on when a required permission is missing and stays on until finishSetup. */
export function createPermissionRepository({ permissions }) {
  const store = createStore(() => ({ statuses: null, isSetupRequired: false }));

  // An unreadable status counts as 'undetermined', for which the setup screen offers a request.
  const getStatus = (name) => permissions.getStatus(name).catch(() => 'undetermined');

  async function refreshStatuses() {
    const [camera, microphone, storage] = await Promise.all(
      ['camera', 'microphone', 'storage'].map(getStatus),
    );
    const statuses = { camera, microphone, storage };
    store.setState(({ isSetupRequired }) => ({
      statuses,
      isSetupRequired: isSetupRequired || !hasRequiredPermissions(statuses),
    }));
  }

  return {
    store,
    refreshStatuses,

    /**
     * Expo's stored 'blocked' flag can be stale, so a blocked permission is requested too, and the
     * system settings open only if it is still blocked.
     */
    async requestPermission(name) {
      const wasBlocked = store.getState().statuses[name] === 'blocked';
      const status = await permissions.requestPermission(name);
      await refreshStatuses();
      if (wasBlocked && status === 'blocked') {
        await permissions.openSystemSettings();
      }
    },

    finishSetup: () => store.setState({ isSetupRequired: false }),
  };
}
