import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TextStorage } from './storage';

export const tokenStorage: Omit<TextStorage, 'getAllKeys'> = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, text) => SecureStore.setItemAsync(key, text),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

/** Holds the offline copies of restricted locations. */
export const restrictedStorage: TextStorage = AsyncStorage;
