import { fromByteArray } from 'base64-js';
import { getRandomValues } from 'expo-crypto';

export { randomIdField } from '../../supabase/functions/_shared/randomIdField';

/** Not a UUID, because browsers offer `randomUUID` only over HTTPS. */
export const randomId = (): string => fromByteArray(getRandomValues(new Uint8Array(18)));
