import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const folder = mkdtempSync(join(tmpdir(), 'venue files '));
afterAll(() => rmSync(folder, { recursive: true }));

let files = 0;

/** Writes text or bytes as they are, and anything else as JSON. Gives the path. */
export function saved(contents) {
  const path = join(folder, `${++files}.json`);
  const isRaw = typeof contents === 'string' || Buffer.isBuffer(contents);
  writeFileSync(path, isRaw ? contents : JSON.stringify(contents));
  return path;
}

/** Runs the `venue` command in a process of its own. */
export function runVenue(args, settings = {}) {
  const command = ['--import', 'tsx', 'scripts/venue/main.ts', ...args];
  const env = { ...process.env, INIT_CWD: process.cwd(), ...settings };
  return new Promise((resolve) => {
    execFile(process.execPath, command, { env }, (error, stdout, stderr) =>
      resolve({ status: error ? error.code : 0, stdout, stderr }),
    );
  });
}
