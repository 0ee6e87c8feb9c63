import * as z from 'zod/mini';

import { callFunction } from '@/lib/backend';
import type { Outcome } from '@/types/outcome';

export const CODE_LENGTH = { min: 6, max: 32 };

export const sessionSchema = z.object({
  locationId: z.string(),
  token: z.string().check(z.regex(/^[\w.-]+$/)),
  expiresAt: z.iso.datetime({ offset: true }),
});

export type Session = z.infer<typeof sessionSchema>;

const refusalSchema = z.object({
  error: z.enum(['wrong_code', 'locked', 'gone', 'not_restricted', 'not_configured']),
  retryAfterSeconds: z.optional(z.number()),
});

export interface Refusal {
  error: z.infer<typeof refusalSchema>['error'] | 'length' | 'unreachable' | 'server' | 'clock';
  /** Present when the form is now locked. */
  retryAfterSeconds?: number;
}

export const hasExpired = (session: Session): boolean =>
  Date.parse(session.expiresAt) <= Date.now();

export async function requestSession(
  locationId: string,
  typedCode: string,
  deviceId: string,
): Promise<Outcome<Session, Refusal>> {
  const refused = (failure: Refusal): Outcome<never, Refusal> => ({ ok: false, failure });
  const code = typedCode.replace(/\s/g, '');
  if (code.length < CODE_LENGTH.min || code.length > CODE_LENGTH.max) {
    return refused({ error: 'length' });
  }

  const reply = await callFunction('location-sign-in', { locationId, code, deviceId });
  if (!reply.ok) {
    if (reply.failure.kind === 'unreachable') return refused({ error: 'unreachable' });
    return refused(refusalSchema.safeParse(reply.failure.answer?.body).data ?? { error: 'server' });
  }
  const session = sessionSchema.safeParse(reply.value).data;
  if (session?.locationId !== locationId) return refused({ error: 'server' });
  return hasExpired(session) ? refused({ error: 'clock' }) : { ok: true, value: session };
}
