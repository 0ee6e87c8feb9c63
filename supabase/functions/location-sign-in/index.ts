import * as z from 'zod/mini';

import { hashAccessCode, normaliseAccessCode } from '../_shared/accessCode.ts';
import { database } from '../_shared/database.ts';
import { randomIdField } from '../_shared/randomIdField.ts';
import { locationIdField, refusal, serveJson } from '../_shared/serveJson.ts';
import { loadSessionSigner } from './sessionSigner.ts';

type Verdict =
  | { outcome: 'accepted'; codeId: string }
  | { outcome: keyof typeof REFUSAL_STATUS; lockedUntil?: string | null };

const REFUSAL_STATUS = { wrong_code: 401, gone: 404, not_restricted: 409, locked: 429 };

const signInRequest = z.strictObject({
  locationId: locationIdField,
  deviceId: randomIdField,
  // Separators can neither make a code too short nor too long.
  code: z.string().check(
    z.minLength(6),
    z.refine((code) => normaliseAccessCode(code).length <= 32),
  ),
});

/** The seconds are for phones whose clocks are wrong. */
function describeLock(end: Date): object {
  return {
    lockedUntil: end.toISOString(),
    retryAfterSeconds: Math.max(1, Math.ceil((end.getTime() - Date.now()) / 1000)),
  };
}

serveJson(signInRequest, async ({ locationId, deviceId, code }) => {
  const signSession = await loadSessionSigner();
  if (!signSession) return refusal(503, 'not_configured');

  const { data } = await database
    .rpc('try_access_code', {
      location_id: locationId,
      device_id: deviceId,
      code_hash: hashAccessCode(locationId, code),
    })
    .throwOnError();
  const verdict: Verdict = data;

  if (verdict.outcome === 'accepted') {
    return Response.json(await signSession(locationId, verdict.codeId));
  }
  const lock = verdict.lockedUntil ? describeLock(new Date(verdict.lockedUntil)) : undefined;
  return refusal(REFUSAL_STATUS[verdict.outcome], verdict.outcome, lock);
});
