import type { TextStorage } from './storage';

/** A browser has no keychain and may be shared, so nothing restricted outlives the tab. */
const tabStorage: TextStorage = {
  getAllKeys: async () => Object.keys(sessionStorage),
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, text) => sessionStorage.setItem(key, text),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

export { tabStorage as restrictedStorage, tabStorage as tokenStorage };
