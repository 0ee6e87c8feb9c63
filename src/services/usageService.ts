import * as z from 'zod/mini';

import { callFunction } from '@/lib/backend';

import type { UsageEventName } from '../../supabase/functions/_shared/eventNames';

export interface UsageEvent {
  installId: string;
  name: UsageEventName;
  locationId: string;
  at: string;
}

const erasedSchema = z.object({ ok: z.literal(true) });

const inFlight = new Set<Promise<unknown>>();

/** Sends one event at once. There is no queue: an event that fails is dropped. */
export function sendEvent(event: UsageEvent): void {
  const sending = callFunction('analytics-ingest', event).finally(() => inFlight.delete(sending));
  inFlight.add(sending);
}

/** True once the server has deleted the events. One still on its way would outlive that, so it waits. */
export async function eraseEvents(installId: string): Promise<boolean> {
  await Promise.all(inFlight);
  const answer = await callFunction('analytics-erase', { installId });
  return answer.ok && erasedSchema.safeParse(answer.value).success;
}
