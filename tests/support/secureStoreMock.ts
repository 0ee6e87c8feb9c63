export const entries = new Map();

/** The real module's rule for keys. */
function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  return key;
}

export async function getItemAsync(key) {
  const entry = entries.get(checked(key)) ?? null;
  if (entry instanceof Error) throw entry;
  return entry;
}

export const setItemAsync = async (key, value) => void entries.set(checked(key), value);
export const deleteItemAsync = async (key) => void entries.delete(checked(key));
