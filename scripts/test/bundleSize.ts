import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

const MOST_BYTES = 1_000_000;

/** Throws when a web export's JavaScript is too heavy for a visitor with poor reception. */
export function checkBundleSize(exportFolder: string): void {
  const folder = path.join(exportFolder, '_expo/static/js/web');
  const bytes = readdirSync(folder)
    .map((file) => gzipSync(readFileSync(path.join(folder, file))).length)
    .reduce((sum, size) => sum + size);
  console.log(`Web JavaScript: ${bytes} bytes gzipped`);
  if (bytes > MOST_BYTES) throw new Error(`Web JavaScript is over ${MOST_BYTES} bytes gzipped.`);
}
