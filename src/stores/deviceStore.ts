import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import * as z from 'zod/mini';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { translator } from '@/i18n/translator';
import { salvage } from '@/lib/salvage';
import { keysUnder, parseStored } from '@/lib/storage';
import { writeOverCopies } from '@/services/snapshotService';

import { notify } from './noticeStore';

const PREFIX = 'indoor.';
/** Offline copies have further dots in their keys. */
const STORE_KEY = /^indoor\.[^.]+$/;
const VERSION = 1;
/** Android writes a larger row without complaint, and can then never read it. */
const MAX_ROW_BYTES = 2_000_000;

const envelope = z.object({ version: z.number(), state: z.optional(z.unknown()) });

/** A store's stored text: null when there is none, undefined when it could not be read. */
type Row = string | null | undefined;

/** Every store is read at launch, so that one whose module loads later has its state at once. */
async function readRows(): Promise<(key: string) => Row> {
  const keys = await keysUnder(AsyncStorage, PREFIX).catch(() => null);
  if (!keys) return () => undefined;
  const read = async (key: string): Promise<[string, Row]> => [
    key,
    await AsyncStorage.getItem(key).catch(() => undefined),
  ];
  const rows = new Map(await Promise.all(keys.filter((key) => STORE_KEY.test(key)).map(read)));
  return (key) => (rows.has(key) ? rows.get(key) : null);
}

let rowAtLaunch: ((key: string) => Row) | undefined;
const launchRead = readRows().then((rowOf) => (rowAtLaunch = rowOf));
const inTurn = pLimit(1);

async function writeRow(key: string, state: object): Promise<void> {
  const text = JSON.stringify({ state, version: VERSION });
  if (new TextEncoder().encode(text).length > MAX_ROW_BYTES) throw new Error(`${key} is too big.`);
  await inTurn(() => writeOverCopies(key, text));
}

export function reportUnsaved(): void {
  notify(translator.t('common.saveFailed'), 'error');
}

type DeviceStore<T> = UseBoundStore<StoreApi<T>> & {
  /** Whether the next launch would find this text, number or flag as it is now. */
  isStored(field: keyof T): boolean;
};

/**
 * A zustand store of plain data that is kept on the device and checked against `schema` when read.
 * `name` has no dots.
 */
export function createDeviceStore<T extends object>(
  name: string,
  schema: z.ZodMiniType<T>,
  initial: () => T,
  { followsOtherTabs = true }: { followsOtherTabs?: boolean } = {},
): DeviceStore<T> {
  const key = PREFIX + name;
  const store = create<T>()(initial);
  let adopted: T | undefined;
  let onDevice: Partial<T> | undefined;
  // What could not be read, or comes from a newer release, may still be good data.
  let mayOverwrite = false;

  const adopt = (row: Row): void => {
    const stored = envelope.safeParse(parseStored(row ?? null)).data;
    mayOverwrite = row !== undefined && (stored?.version ?? VERSION) <= VERSION;
    onDevice = mayOverwrite ? (stored?.state as typeof onDevice) : undefined;
    adopted = salvage(schema, onDevice, store.getInitialState());
    store.setState(adopted, true);
  };

  store.subscribe((state) => {
    if (state === adopted) return;
    adopted = undefined;
    if (mayOverwrite) writeRow(key, state).then(() => (onDevice = state), reportUnsaved);
    else reportUnsaved();
  });

  if (rowAtLaunch) adopt(rowAtLaunch(key));
  else void launchRead.then((rowOf) => adopt(rowOf(key)));

  // Each scanned code opens another browser tab, which must not undo what this one saves.
  if (Platform.OS === 'web' && followsOtherTabs) {
    window.addEventListener('storage', (change) => {
      if (change.key === key) adopt(change.newValue);
    });
  }
  return Object.assign(store, {
    isStored: (field: keyof T) => onDevice?.[field] === store.getState()[field],
  });
}

export async function deviceStoresRead(): Promise<void> {
  await launchRead;
}
