/** The part of AsyncStorage that the app uses. */
export interface TextStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export async function keysUnder(storage: TextStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Null for text that is missing or damaged. */
export function parseStored(text: string | null): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

/** Browsers report a "quota", Android's SQLite "disk is full", and iOS "No space left". */
export function isStorageFull(error: unknown): boolean {
  return /quota|full|space/i.test(String(error));
}
