import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod/mini';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const reads: Promise<unknown>[] = [];

/** A zustand store of plain data that is kept on the device and checked against `schema` when read. */
export function createDeviceStore<T extends object>(
  name: string,
  schema: z.ZodMiniType<T>,
  initial: () => T,
): UseBoundStore<StoreApi<T>> {
  const store = create<T>()(
    persist(initial, {
      name: `indoor.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (stored, current) => schema.safeParse(stored).data ?? current,
      skipHydration: true,
    }),
  );
  reads.push(Promise.resolve(store.persist.rehydrate()));
  return store;
}

export async function deviceStoresRead(): Promise<void> {
  await Promise.all(reads);
}
