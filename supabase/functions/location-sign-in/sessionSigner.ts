import { importJWK, SignJWT } from 'jose';
import * as z from 'zod/mini';

export interface Session {
  locationId: string;
  token: string;
  expiresAt: string;
}

type SignSession = (locationId: string, codeId: string) => Promise<Session>;

const DEFAULT_HOURS = 7 * 24;
const sessionHours = z.coerce.number().check(z.positive(), z.maximum(366 * 24));
const signingKey = z.looseObject({
  kty: z.string(),
  alg: z.enum(['ES256', 'RS256', 'HS256']),
  kid: z.optional(z.string()),
});

/** Null when the function's secrets are missing or unusable. There is no default key. */
export async function loadSessionSigner(): Promise<SignSession | null> {
  try {
    const hours = sessionHours.parse(Deno.env.get('LOCATION_SESSION_HOURS') ?? DEFAULT_HOURS);
    const jwk = signingKey.parse(JSON.parse(Deno.env.get('LOCATION_SIGNING_KEY') ?? ''));
    // `supabase gen signing-key` also lists "verify", which Web Crypto refuses for a private key.
    const key = await importJWK({ ...jwk, key_ops: ['sign'] });

    return async (locationId, codeId) => {
      const exp = Math.floor(Date.now() / 1000 + hours * 3600);
      // The anon role, so that a code opens nothing that the project grants to user accounts.
      // No `iat`: the API refuses a token that its own clock sees as issued in the future.
      const token = await new SignJWT({ role: 'anon', sub: codeId, location_id: locationId, exp })
        .setProtectedHeader({ typ: 'JWT', alg: jwk.alg, kid: jwk.kid })
        .sign(key);
      return { locationId, token, expiresAt: new Date(exp * 1000).toISOString() };
    };
  } catch {
    // The cause is not logged, since a JSON error quotes the key.
    console.error(
      'Set LOCATION_SIGNING_KEY to a private JSON Web Key with an "alg". ' +
        'LOCATION_SESSION_HOURS, if set, must be above 0 and at most a year.',
    );
    return null;
  }
}
