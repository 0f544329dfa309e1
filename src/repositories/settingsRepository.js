import { createStore } from 'zustand/vanilla';
import { parseSettings } from '../domain/settings';

const SETTINGS_KEY = 'recorderSettings';

export function createSettingsRepository({ jsonStorage }) {
  const store = createStore(() => ({ settings: null }));

  return {
    store,

    async loadSettings() {
      store.setState({ settings: parseSettings(await jsonStorage.readValue(SETTINGS_KEY)) });
    },

    /** Applies `changes` at once and resolves to whether they were also persisted. */
    updateSettings(changes) {
      const settings = { ...store.getState().settings, ...changes };
      store.setState({ settings });
      return jsonStorage.writeValue(SETTINGS_KEY, {
        ...settings,
        updatedAt: new Date().toISOString(),
      });
    },
  };
}
