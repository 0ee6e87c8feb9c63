import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers offer `randomUUID` only over HTTPS. */
export function randomId(): string {
  const layout = 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx';
  const bytes = getRandomValues(new Uint8Array(layout.length));
  return layout.replace(/[xy]/g, (digit, at: number) =>
    (digit === 'x' ? bytes[at]! % 16 : 8 + (bytes[at]! % 4)).toString(16),
  );
}
