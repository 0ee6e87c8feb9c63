const MEGABYTE = 1024 * 1024;

/** AsyncStorage with the strictest limits: a browser's 5 MB in all, and Android's 2 MB to a row. */
export class LimitedStorage {
  capacity = 5 * MEGABYTE;
  /** The app is killed once it has made this many more writes: nothing works after that. */
  writesLeft = Infinity;
  unreadable = new Set();

  constructor(rows = []) {
    this.rows = new Map(rows);
  }

  get killed() {
    return this.writesLeft < 0;
  }

  get used() {
    return [...this.rows].reduce((sum, [key, text]) => sum + Buffer.byteLength(key + text), 0);
  }

  keys(prefix) {
    return [...this.rows.keys()].filter((key) => key.startsWith(prefix));
  }

  async getAllKeys() {
    return this.keys('');
  }

  async getItem(key) {
    const text = this.rows.get(key) ?? null;
    if (this.unreadable.has(key)) throw new Error('disk I/O error');
    if (text && Buffer.byteLength(text) > 2 * MEGABYTE) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return text;
  }

  async setItem(key, text) {
    if (--this.writesLeft < 0) throw new Error('killed');
    const freed = this.rows.has(key) ? Buffer.byteLength(key + this.rows.get(key)) : 0;
    if (this.used - freed + Buffer.byteLength(key + text) > this.capacity) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    this.rows.set(key, text);
  }

  async removeItem(key) {
    if (--this.writesLeft < 0) throw new Error('killed');
    this.rows.delete(key);
  }
}
