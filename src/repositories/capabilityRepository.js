import { createStore } from 'zustand/vanilla';

/** A failed query must not prevent recording, so it allows every quality and no torch. */
const UNKNOWN_CAPABILITIES = { isAvailable: true, hasTorch: false, qualities: [] };

export function createCapabilityRepository({ camera }) {
  const store = createStore(() => ({ capabilitiesByFacing: null }));

  const getCapabilities = (facing) =>
    camera.getCapabilities(facing).catch(() => UNKNOWN_CAPABILITIES);

  return {
    store,

    /** Call this once the camera permission is granted. */
    async loadCapabilities() {
      const [back, front] = await Promise.all([getCapabilities('back'), getCapabilities('front')]);
      store.setState({ capabilitiesByFacing: { back, front } });
    },
  };
}
