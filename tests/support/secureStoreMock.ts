export const entries = new Map();

/** The real module's rule for keys. */
function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  return key;
}

export const getItemAsync = async (key) => entries.get(checked(key)) ?? null;
export const setItemAsync = async (key, value) => void entries.set(checked(key), value);
export const deleteItemAsync = async (key) => void entries.delete(checked(key));
