import { fromByteArray, toByteArray } from 'base64-js';
import { gunzipSync, gzipSync, strFromU8, strToU8 } from 'fflate';

/** Half a frame. */
const WORK_MS = 8;

const letScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** ASCII needs no UTF-8 decoder, which on phones is slow JavaScript. */
const asciiJson = (value: unknown): string =>
  JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** One line of gzipped JSON for each value. It pauses between values, so touches get through. */
export async function squeeze(values: Iterable<unknown>): Promise<string> {
  const lines: string[] = [];
  let pauseAt = 0;
  for (const value of values) {
    lines.push(fromByteArray(gzipSync(strToU8(asciiJson(value), true), { level: 3, mtime: 0 })));
    if (performance.now() < pauseAt) continue;
    await letScreenDraw();
    pauseAt = performance.now() + WORK_MS;
  }
  return lines.join('\n');
}

/** A reader for each value, so that only those needed are inflated. */
export function unsqueeze(text: string): (() => unknown)[] {
  return text
    .split('\n')
    .map((line) => () => JSON.parse(strFromU8(gunzipSync(toByteArray(line)), true)));
}
