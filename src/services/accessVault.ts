import pLimit from 'p-limit';
import * as z from 'zod/mini';

import { parseStored } from '@/lib/storage';
import { tokenStorage } from '@/lib/vault';

import { sessionSchema, type Session } from './accessService';

const entrySchema = z.object({
  formatVersion: z.literal(1),
  deviceId: z.string(),
  session: sessionSchema,
});

/** The keychain cannot list its keys and suits small values, so sessions take numbered slots. */
const slotKey = (slot: number): string => `indoor.session.${slot}`;

const inTurn = pLimit(1);

async function readSlots(): Promise<string[]> {
  const texts: string[] = [];
  for (;;) {
    const text = await tokenStorage.getItem(slotKey(texts.length));
    if (text === null) return texts;
    texts.push(text);
  }
}

export function writeSessions(deviceId: string, sessions: Session[]): Promise<void> {
  return inTurn(async () => {
    for (const [slot, session] of sessions.entries()) {
      const entry: z.infer<typeof entrySchema> = { formatVersion: 1, deviceId, session };
      await tokenStorage.setItem(slotKey(slot), JSON.stringify(entry));
    }
    // From the end, so that an interruption leaves no slot hidden behind a gap.
    for (let slot = (await readSlots()).length - 1; slot >= sessions.length; slot--) {
      await tokenStorage.removeItem(slotKey(slot));
    }
  });
}

/** The iOS keychain outlives the app, so entries of an earlier install are found and removed. */
export async function readSessions(deviceId: string): Promise<Session[]> {
  const texts = await inTurn(readSlots);
  const sessions = texts.flatMap((text) => {
    const entry = entrySchema.safeParse(parseStored(text)).data;
    return entry?.deviceId === deviceId ? [entry.session] : [];
  });
  if (sessions.length < texts.length) await writeSessions(deviceId, sessions);
  return sessions;
}
