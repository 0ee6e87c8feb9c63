import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

/** Far below the 2 MB that Android can read from one row, and quick enough not to stall a tap. */
const SLICE_BYTES = 128 * 1024;

const letScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** JSON, deflated in slices that each become one piece of ASCII text. */
export async function squeeze(value: unknown): Promise<string[]> {
  const bytes = strToU8(JSON.stringify(value));
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    await letScreenDraw();
    const slice = bytes.subarray(start, start + SLICE_BYTES);
    pieces.push(fromByteArray(deflateSync(slice, { level: 3 })));
  }
  return pieces;
}

export function unsqueeze(pieces: string[]): unknown {
  const bytes = new Uint8Array(pieces.length * SLICE_BYTES);
  let length = 0;
  for (const piece of pieces) {
    length += inflateSync(toByteArray(piece), { out: bytes.subarray(length) }).length;
  }
  return JSON.parse(strFromU8(bytes.subarray(0, length)));
}

/** FNV-1a. Damaged deflate data can still inflate to well-formed JSON with wrong numbers in it. */
export function checksum(pieces: string[]): number {
  let hash = 0x811c9dc5;
  for (const piece of pieces) {
    for (let at = 0; at < piece.length; at++) {
      hash = Math.imul(hash ^ piece.charCodeAt(at), 0x01000193);
    }
  }
  return hash;
}
