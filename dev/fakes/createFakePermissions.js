import { LEGACY_STORAGE_MAX_API_LEVEL } from '../../src/constants/limits';

const STATUSES_BY_SCENARIO = {
  granted: { camera: 'granted', microphone: 'granted', storage: 'granted' },
  microphoneDenied: { camera: 'granted', microphone: 'denied', storage: 'granted' },
  blocked: { camera: 'blocked', microphone: 'blocked', storage: 'blocked' },
};

/** Every request is granted at once, a blocked one as if the user had allowed it in the settings. */
export function createFakePermissions({ permissions, apiLevel }) {
  const statuses = { ...STATUSES_BY_SCENARIO[permissions] };
  if (apiLevel > LEGACY_STORAGE_MAX_API_LEVEL) {
    statuses.storage = 'notRequired';
  }
  return {
    getStatus: async (name) => statuses[name] ?? 'undetermined',
    requestPermission: async (name) => (statuses[name] = 'granted'),
    openSystemSettings: async () => {},
  };
}
